export const NO_CUSTOMERS_MESSAGE =
  'Long-press a house on the map to add your first customer.';
export const NO_STOPS_TODAY_MESSAGE = 'No deliveries scheduled today.';
export const NO_STOPS_OTHER_DAY_MESSAGE = 'No deliveries scheduled.';
export const UNREADABLE_LOG_MESSAGE =
  'Today’s log can’t be opened, so stops can’t be ticked.';
