// A member's files leave the device however their sign-in ends.
import { clearPickedFiles } from '../device/pickedFiles';
import { eraseSavedFiles } from '../device/savedFile';
import { accountClosed } from '../state/events';
import { on } from '../state/listeners';

on(accountClosed, () => clearPickedFiles);
on(accountClosed, () => eraseSavedFiles);
