import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Landmark from 'lucide-react-native/icons/landmark';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { IconComponent, Tone } from '@/shared/ui';
import type { Contract, Milestone } from '../api';

type StateStyle = { icon: IconComponent; tone: Tone; pillTone?: Tone };

export const STATE_STYLES: Record<Milestone['state'], StateStyle> = {
  pending: { icon: Flag, tone: 'info', pillTone: 'neutral' },
  requested: { icon: Clock, tone: 'warning' },
  approved: { icon: ThumbsUp, tone: 'info' },
  collecting: { icon: Landmark, tone: 'info' },
  paid: { icon: Check, tone: 'success' },
  disputed: { icon: TriangleAlert, tone: 'destructive' },
  failed: { icon: CircleX, tone: 'destructive' },
};

export const MANDATE_TONES: Record<Contract['mandateStatus'], Tone> = {
  none: 'neutral',
  pending: 'warning',
  active: 'success',
  failed: 'destructive',
  cancelled: 'neutral',
};
