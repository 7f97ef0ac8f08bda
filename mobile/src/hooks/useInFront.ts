import { useNavigation } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';

/** Like `useIsFocused`, but a screen that is being covered renders after the new one has painted. */
export function useInFront(): boolean {
  const navigation = useNavigation();
  const [inFront, setInFront] = useState(navigation.isFocused);
  useEffect(() => {
    const follow = (): void => startTransition(() => setInFront(navigation.isFocused()));
    const stops = [navigation.addListener('focus', follow), navigation.addListener('blur', follow)];
    follow();
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
  return inFront;
}
