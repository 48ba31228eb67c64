import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useGetPublicSettingsQuery } from '../api';
import { selectPublicSettings, setPublicSettings } from '../state/settingsSlice';

/** Returns the server's last known public settings, which are stored for use offline. */
export function usePublicSettings() {
  const dispatch = useDispatch();
  const { data, isLoading } = useGetPublicSettingsQuery();
  const storedSettings = useSelector(selectPublicSettings);

  useEffect(() => {
    if (data) {
      dispatch(setPublicSettings(data));
    }
  }, [data, dispatch]);

  const settings = data ?? storedSettings;
  return { settings, isLoading: isLoading && !settings };
}
