import { router, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { Screen, StackHeader } from '@/components/ui';
import { StationSearch } from '../components/StationSearch';
import { addRecentStation, clearPickerRequest, getPickerRequest } from '../model/pickerStore';

export function StationPickerScreen() {
  const navigation = useNavigation();
  const [request] = useState(getPickerRequest);

  // A request is used once: its callback holds the form as it was when the picker opened.
  useEffect(() => clearPickerRequest(), []);

  // Opened by its URL or the browser's Forward, the picker has no form to return a station to.
  useEffect(() => {
    if (!request) router.back();
  }, [request]);
  if (!request) return null;

  function selectStation(crs: string) {
    // A second tap during the closing transition would also pop the form below.
    if (!navigation.isFocused()) return;
    router.back();
    request?.onSelect(crs);
    addRecentStation(crs);
  }

  return (
    <Screen>
      <StackHeader title={request.title} />
      <StationSearch onSelect={selectStation} />
    </Screen>
  );
}
