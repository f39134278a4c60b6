import { useRef, useState } from 'react';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { useOnline } from '../ui/contexts';
import { IconButton } from '../ui/IconButton';
import { Ban, EllipsisVertical, UserRoundX } from '../ui/icons';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';

/** @typedef {'menu' | 'unmatch' | 'block' | null} Step */

/**
 * A header button that leads to Unmatch and Block, each confirmed.
 * @param {{name: string, isAvailable: boolean, onBlock: () => Promise<unknown>, onUnmatch?: () => Promise<unknown>, onDone: () => void}} props
 *   Keep it mounted when the member goes, with `isAvailable` false, so that its sheet can close.
 */
export function SafetyMenu({ name, isAvailable, onBlock, onUnmatch, onDone }) {
  const isOnline = useOnline();
  const [open, setOpen] = useState(/** @type {Step} */ (null));
  const afterMenu = useRef(/** @type {Step} */ (null));
  const close = () => setOpen(null);

  /** @param {Step} step */
  function leaveMenuFor(step) {
    afterMenu.current = step;
    close();
  }
  const shared = { onClose: close, onDone, disabled: !isOnline };

  return (
    <>
      {isAvailable && (
        <IconButton icon={EllipsisVertical} label="More options" onPress={() => setOpen('menu')} />
      )}
      <Sheet
        title={name}
        isOpen={open === 'menu'}
        onClose={() => leaveMenuFor(null)}
        onClosed={() => setOpen(afterMenu.current)}
      >
        <RowGroup>
          {onUnmatch && (
            <Row
              icon={UserRoundX}
              title="Unmatch"
              disabled={!isOnline}
              onPress={() => leaveMenuFor('unmatch')}
            />
          )}
          <Row
            icon={Ban}
            title="Block"
            isDanger
            disabled={!isOnline}
            onPress={() => leaveMenuFor('block')}
          />
        </RowGroup>
      </Sheet>
      <ConfirmSheet
        {...shared}
        isOpen={open === 'unmatch'}
        title={`Unmatch ${name}?`}
        body="Your chat closes for both of you, and you will not see each other again. This cannot be undone."
        action="Unmatch"
        perform={onUnmatch}
      />
      <ConfirmSheet
        {...shared}
        isOpen={open === 'block'}
        title={`Block ${name}?`}
        body="You will not see each other anywhere, and any chat closes. They are not told that you blocked them. This cannot be undone."
        action="Block"
        perform={onBlock}
      />
    </>
  );
}
