import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '@/components/Banner';

export interface ScanFeedback {
  tone: 'positive' | 'accent' | 'warning' | 'negative';
  title: string;
  message: string;
}

/** The outcome of the latest scan. It stays until the next one, for a user who looks up late. */
export function ScanFeedbackBanner({ feedback }: { feedback: ScanFeedback }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${feedback.title} ${feedback.message}`);
  }, [feedback]);
  const isProblem = feedback.tone === 'warning' || feedback.tone === 'negative';
  return <Banner {...feedback} icon={isProblem ? CircleAlert : CircleCheck} />;
}
