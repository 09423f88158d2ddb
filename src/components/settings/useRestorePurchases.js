import { restorePurchases } from '../../commands/purchases';
import useAction from '../../hooks/useAction';
import useFeedback from '../../hooks/useFeedback';

export default function useRestorePurchases() {
  const { attempt } = useAction();
  const { toast } = useFeedback();
  return async () => (await attempt(restorePurchases)).ok && toast({ message: 'Pro is restored' });
}
