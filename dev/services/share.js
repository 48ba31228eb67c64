import { showConfirmation } from '../device/systemSheet';

function showShareSheet(text) {
  return showConfirmation({ title: 'Share', text, confirmLabel: 'Send' });
}

export const share = {
  shareText: showShareSheet,
  shareJsonFile: ({ name, json }) => showShareSheet(`${name}\n\n${json}`),
};
