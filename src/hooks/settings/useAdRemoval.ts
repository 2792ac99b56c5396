import { useEffect, useState } from 'react';

import { useServices } from '@hooks/useServices';
import { useAppDispatch } from '@hooks/useStore';
import { buyAdRemoval, restorePurchase } from '@store/thunks/billingThunks';

type Price = { status: 'loading' } | { status: 'unavailable' } | { status: 'known'; text: string };
type StoreRequest = 'buy' | 'restore';

type AdRemoval = {
  price: Price;
  reloadPrice: () => void;
  pendingRequest: StoreRequest | null;
  sendRequest: (request: StoreRequest) => void;
};

export function useAdRemoval(): AdRemoval {
  const { billing } = useServices();
  const dispatch = useAppDispatch();
  const [price, setPrice] = useState<Price>({ status: 'loading' });
  const [pendingRequest, setPendingRequest] = useState<StoreRequest | null>(null);

  useEffect(() => {
    if (price.status !== 'loading') return;
    billing.getPrice().then(
      text => setPrice({ status: 'known', text }),
      () => setPrice({ status: 'unavailable' })
    );
  }, [billing, price.status]);

  return {
    price,
    reloadPrice: () => setPrice({ status: 'loading' }),
    pendingRequest,
    sendRequest: async request => {
      setPendingRequest(request);
      await dispatch(request === 'buy' ? buyAdRemoval() : restorePurchase());
      setPendingRequest(null);
    },
  };
}
