import { createSlice } from '@reduxjs/toolkit';

/** Choices that belong to the device and survive sign-out. A null `language` follows the system. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { theme: 'system', language: null },
  reducers: {
    setTheme(state, { payload: theme }) {
      state.theme = theme;
    },
    setLanguage(state, { payload: language }) {
      state.language = language;
    },
  },
  selectors: {
    selectTheme: state => state.theme,
    selectLanguage: state => state.language,
  },
});

export const { setTheme, setLanguage } = settingsSlice.actions;
export const { selectTheme, selectLanguage } = settingsSlice.selectors;
