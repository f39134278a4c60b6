import { Text } from './Text';

/** @param {Parameters<typeof Text>[0] & {level?: 1 | 2}} props */
export function Heading({ level = 2, variant = 'heading', ...props }) {
  return <Text role="heading" aria-level={level} variant={variant} {...props} />;
}
