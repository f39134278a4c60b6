// Imported one by one, because Metro would bundle the whole set.
export { default as ArrowUp } from 'lucide-react-native/icons/arrow-up';
export { default as Ban } from 'lucide-react-native/icons/ban';
export { default as Camera } from 'lucide-react-native/icons/camera';
export { default as Check } from 'lucide-react-native/icons/check';
export { default as ChevronLeft } from 'lucide-react-native/icons/chevron-left';
export { default as ChevronRight } from 'lucide-react-native/icons/chevron-right';
export { default as CircleAlert } from 'lucide-react-native/icons/circle-alert';
export { default as Compass } from 'lucide-react-native/icons/compass';
export { default as EllipsisVertical } from 'lucide-react-native/icons/ellipsis-vertical';
export { default as Eye } from 'lucide-react-native/icons/eye';
export { default as EyeOff } from 'lucide-react-native/icons/eye-off';
export { default as Heart } from 'lucide-react-native/icons/heart';
export { default as Picture } from 'lucide-react-native/icons/image';
export { default as ImageOff } from 'lucide-react-native/icons/image-off';
export { default as LocateFixed } from 'lucide-react-native/icons/locate-fixed';
export { default as Lock } from 'lucide-react-native/icons/lock';
export { default as LogOut } from 'lucide-react-native/icons/log-out';
export { default as MapPin } from 'lucide-react-native/icons/map-pin';
export { default as MessageCircle } from 'lucide-react-native/icons/message-circle';
export { default as Pencil } from 'lucide-react-native/icons/pencil';
export { default as RefreshCw } from 'lucide-react-native/icons/refresh-cw';
export { default as RotateCw } from 'lucide-react-native/icons/rotate-cw';
export { default as SearchX } from 'lucide-react-native/icons/search-x';
export { default as Settings } from 'lucide-react-native/icons/settings';
export { default as SlidersHorizontal } from 'lucide-react-native/icons/sliders-horizontal';
export { default as Trash } from 'lucide-react-native/icons/trash-2';
export { default as UserRound } from 'lucide-react-native/icons/user-round';
export { default as UserRoundX } from 'lucide-react-native/icons/user-round-x';
export { default as UsersRound } from 'lucide-react-native/icons/users-round';
export { default as WifiOff } from 'lucide-react-native/icons/wifi-off';
export { default as X } from 'lucide-react-native/icons/x';

/** @typedef {import('lucide-react-native').LucideIcon} Glyph */
