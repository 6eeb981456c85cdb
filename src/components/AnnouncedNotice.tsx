import type { ReactNode } from 'react';

import { useAnnouncement } from '../hooks/useAnnouncement';
import type { Tone } from '../theme/tones';
import type { IconName } from './Icon';
import { NoticeCard } from './NoticeCard';

interface AnnouncedNoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
}

/** The result of a submitted form, which a screen reader speaks when it appears. */
export function AnnouncedNotice(props: AnnouncedNoticeProps): ReactNode {
  useAnnouncement(`${props.title}. ${props.message}`);

  return <NoticeCard isProminent {...props} />;
}
