// Texts at the length limits of their fields.

export const LONG_TITLE =
  'Midnight Sun Ridge Traverse with Glacier Crossing, Hut Dinner and Sunrise Swim!!';
export const LONG_COMPANY_NAME =
  'Vestlandets Fjell- og Fjordføring for Store og Små Eventyrere fra Hele Verden AS';
