import type { ComponentProps, KeyboardEvent } from 'react';
import { Pressable } from 'react-native';

import { ignoreRepeatedTaps } from '../../utils/doubleTap';

/** react-native-web presses only the role `button` with Space, and other roles with Enter. */
const SPACE_KEY_PROPS: object = {
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    if (event.key === ' ') event.preventDefault();
  },
  onKeyUp(event: KeyboardEvent<HTMLElement>) {
    if (event.key === ' ') event.currentTarget.click();
  },
};

/** The base of every control. A double tap presses once. */
export function AppPressable({ onPress, ...props }: ComponentProps<typeof Pressable>) {
  const isCheckable = props.role === 'radio' || props.role === 'switch';
  return (
    <Pressable
      {...props}
      {...(isCheckable && SPACE_KEY_PROPS)}
      onPress={ignoreRepeatedTaps(onPress)}
    />
  );
}
