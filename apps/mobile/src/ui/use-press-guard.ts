import { NavigationContext } from 'expo-router/react-navigation';
import { useContext } from 'react';
import type { GestureResponderEvent } from 'react-native';

type PressHandler = (event: GestureResponderEvent) => void;

/**
 * Ignores a press once its screen has lost focus. A screen receives taps until its transition starts, so a double tap
 * would otherwise navigate twice.
 */
export function usePressGuard(onPress: PressHandler): PressHandler {
  const navigation = useContext(NavigationContext);
  return (event) => {
    if (!navigation || navigation.isFocused()) onPress(event);
  };
}
