import { BookingConfirmedScreen } from './screens/BookingConfirmedScreen';
import { CheckoutScreen } from './screens/CheckoutScreen';
import { PaymentScreen } from './screens/PaymentScreen';

export const checkoutRoutes = {
  Checkout: CheckoutScreen,
  Payment: PaymentScreen,
  BookingConfirmed: BookingConfirmedScreen,
};
