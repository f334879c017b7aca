import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

/** The text is null while the search field is closed. Android's back button closes the field. */
export function useSearchText() {
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearchVisible = useIsFocused() && searchText !== null;

  useEffect(() => {
    if (Platform.OS !== 'android' || !isSearchVisible) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setSearchText(null);
      return true;
    });
    return () => subscription.remove();
  }, [isSearchVisible]);

  return { searchText, setSearchText };
}
