/**
 * The picker library's web camera loads files from another host, so this uses a plain file input.
 * @type {typeof import('./photoPicker').pickPhotos}
 */
export const pickPhotos = (origin, most) =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    // Naming the types makes Safari convert HEIC to JPEG.
    Object.assign(input, {
      type: 'file',
      accept: 'image/jpeg,image/png',
      multiple: most > 1,
      hidden: true,
    });
    if (origin === 'camera') input.setAttribute('capture', 'user');

    input.onchange = input.oncancel = () => {
      input.remove();
      resolve({
        picked: [...(input.files ?? [])].map((file) => ({
          previewUri: URL.createObjectURL(file),
          bytes: file.size,
          // A file's name can tell a date or a place.
          formPart: new File([file], 'photo'),
        })),
      });
    };
    document.body.append(input);
    input.click();
  });
