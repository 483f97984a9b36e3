import { useProGate } from '../../components/use-pro-gate';
import { FREE_INK_STYLE_ID } from '../../model/ink-styles';

/** Returns checkInkStyleGate(styleId): whether the style may be kept. If not, it opens Pro. */
export function useInkStyleGate() {
  const checkProGate = useProGate();
  return styleId => styleId === FREE_INK_STYLE_ID || checkProGate({ feature: 'inkStyles' });
}
