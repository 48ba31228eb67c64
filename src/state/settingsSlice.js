import { createSlice } from '@reduxjs/toolkit';

/** What belongs to the device and survives sign-out. A null `language` follows the system. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { theme: 'system', language: null, publicSettings: null },
  reducers: {
    setTheme(state, { payload: theme }) {
      state.theme = theme;
    },
    setLanguage(state, { payload: language }) {
      state.language = language;
    },
    setPublicSettings(state, { payload: publicSettings }) {
      state.publicSettings = publicSettings;
    },
  },
  selectors: {
    selectPublicSettings: state => state.publicSettings,
    selectTheme: state => state.theme,
    selectLanguage: state => state.language,
  },
});

export const { setTheme, setLanguage, setPublicSettings } = settingsSlice.actions;
export const { selectTheme, selectLanguage, selectPublicSettings } = settingsSlice.selectors;
