import { defineMessages } from './messages';

export const safetyPlan = defineMessages({ en: {}, es: {}, de: {}, fr: {}, 'pt-BR': {} });
