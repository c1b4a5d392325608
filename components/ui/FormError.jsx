import { useFormState } from 'react-hook-form';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Banner } from './Banner';

/**
 * Shows a failed submission that belongs to no field, such as a timeout.
 *
 * @param {{control: import('react-hook-form').Control}} props
 */
export function FormError({ control }) {
  const { errors } = useFormState({ control });
  const message = errors.root?.server?.message;
  useAnnouncement(message);
  return message ? <Banner tone="error" message={message} /> : null;
}
