import { defineMessages } from './messages';

export const reminders = defineMessages({ en: {}, es: {}, de: {}, fr: {}, 'pt-BR': {} });
