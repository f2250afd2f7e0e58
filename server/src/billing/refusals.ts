import { ApiError } from '../http/errors';

export function invalidReceipt(): ApiError {
  return new ApiError(400, { code: 'invalid_receipt', message: 'The store did not confirm this purchase.' });
}

export function otherApp(): ApiError {
  return new ApiError(400, { code: 'other_app', message: 'This purchase was made in another app.' });
}

export function otherProduct(): ApiError {
  return new ApiError(400, { code: 'other_product', message: 'This purchase is not a Pro subscription.' });
}

export function purchasesUnavailable(): ApiError {
  return new ApiError(403, { code: 'purchases_unavailable', message: 'Purchases are unavailable on this server.' });
}

export function purchaseTaken(): ApiError {
  const message = 'This subscription belongs to another Detention Pay account. Sign in to that account to use it.';
  return new ApiError(409, { code: 'purchase_taken', message });
}

export function noTestPurchase(): ApiError {
  return new ApiError(409, { code: 'no_test_purchase', message: 'This account has no running test purchase.' });
}

export function storeUnreachable(cause: unknown): ApiError {
  const message = 'Google Play is not answering. Try again in a few minutes.';
  return Object.assign(new ApiError(503, { code: 'store_unreachable', message }), { cause });
}
