export const DRIVER_EMAIL = 'driver@example.test';
export const PREMIUM_EMAIL = 'premium@example.test';
export const MODERATOR_EMAIL = 'moderator@example.test';
/** Not seeded: the first sign-in creates an account without records. */
export const NEW_EMAIL = 'pat@example.test';

export const METER_ZONE_ID = 'w-mifflin-st-300-L';
/** Metered, and a tow-away zone on weekdays from 4 to 6 PM. */
export const TOW_AWAY_ZONE_ID = 'w-mifflin-st-300-R';
/** Free, and closed from 1 to 7 AM on even dates. */
export const ODD_SIDE_ZONE_ID = 'e-mifflin-st-600-R';
/** Free in permit area 3, and exempt from alternate-side parking on ordinary nights. */
export const EXEMPT_ZONE_ID = 'w-mifflin-st-400-L';
/** Free, with a sign that the server cannot parse. */
export const UNPARSED_SIGN_ZONE_ID = 'w-doty-st-300-L';

/** The sample district has no reports on Doty St. */
export const UNREPORTED_ZONE = {
  id: 'w-doty-st-400-L',
  name: '401–453 W Doty St',
  oppositeId: 'w-doty-st-400-R',
  oppositeName: '402–454 W Doty St',
  position: { lat: 43.06924, lng: -89.38776 },
};
