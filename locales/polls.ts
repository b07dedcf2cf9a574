import { defineMessages } from './messages';

export const polls = defineMessages({ en: {}, es: {}, de: {}, fr: {}, 'pt-BR': {} });
