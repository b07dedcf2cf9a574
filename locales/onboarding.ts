import { defineMessages } from './messages';

export const onboarding = defineMessages({ en: {}, es: {}, de: {}, fr: {}, 'pt-BR': {} });
