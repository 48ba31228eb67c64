import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectSearchArea } from '../state/searchAreaSlice';

/** @returns {import('../state/searchAreaSlice').SearchArea} With a `label` that is never null. */
export function useSearchArea() {
  const { t } = useTranslation('search');
  const area = useSelector(selectSearchArea);
  const label = area.label ?? t(area.source === 'device' ? 'area.nearUser' : 'area.onMap');
  return { ...area, label };
}
