import { defineMessages } from './messages';

export const backups = defineMessages({ en: {}, es: {}, de: {}, fr: {}, 'pt-BR': {} });
