import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Typography } from '../Typography';

export function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactElement | null {
  useAnnouncement(message);
  return message ? (
    <Typography role="alert" variant="label" color="danger">
      {message}
    </Typography>
  ) : null;
}
