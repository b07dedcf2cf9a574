export type CrisisLine = {
  countryCode: string;
  name: string;
  /** As dialled inside the country. Null for a line that only takes texts. */
  phone: string | null;
  textNumber?: string;
  textKeyword?: string;
  /** `24/7`, `HH:mm-HH:mm` in local time, or empty when unconfirmed. */
  hours: string;
  emergencyNumber: string;
};
