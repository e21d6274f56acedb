import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { renderScreenLayout } from './screenLayout';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back, which would take the drags meant for images and sliders.
  fullScreenGestureEnabled: false,
};

export default function StackNavigator({ routes }) {
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
      {routes.map(({ name, component, options }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={isMotionReduced ? { ...options, animation: 'fade' } : options}
        />
      ))}
    </Stack.Navigator>
  );
}
