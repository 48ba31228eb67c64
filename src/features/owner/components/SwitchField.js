import { useController } from 'react-hook-form';

import { SwitchRow } from '../../../components/SwitchRow';

/** A `SwitchRow` bound to the boolean form field `name`. */
export function SwitchField({ control, name, ...rowProps }) {
  const { field } = useController({ control, name });
  return <SwitchRow isOn={field.value} onChange={field.onChange} {...rowProps} />;
}
