import { defineMessages } from './messages';

export const grounding = defineMessages({ en: {}, es: {}, de: {}, fr: {}, 'pt-BR': {} });
