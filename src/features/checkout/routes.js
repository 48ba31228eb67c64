import { BookingConfirmedScreen } from './screens/BookingConfirmedScreen';
import { CheckoutScreen } from './screens/CheckoutScreen';
import { EnrollmentConfirmedScreen } from './screens/EnrollmentConfirmedScreen';
import { PaymentScreen } from './screens/PaymentScreen';
import { PlanConfirmedScreen } from './screens/PlanConfirmedScreen';

export const checkoutRoutes = {
  Checkout: CheckoutScreen,
  Payment: PaymentScreen,
  BookingConfirmed: BookingConfirmedScreen,
  PlanConfirmed: PlanConfirmedScreen,
  EnrollmentConfirmed: EnrollmentConfirmedScreen,
};
