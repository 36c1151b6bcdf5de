import type { welcome as english } from '../en/welcome';

export const welcome: typeof english = {
  title: 'सबैभन्दा नजिकको मद्दत, नेटवर्क नहुँदा पनि',
  saved: '{{city}}का {{count}} स्थान यो उपकरणमा सेभ छन्।',
  version: 'डेटा संस्करण {{version}}',
  whyTitle: 'नजिकले लोकेसन किन माग्छ',
  why: 'नजिकका स्थान खोज्न र बाटो देखाउन। तपाईंले बाटो माग्दा मात्र यो उपकरणबाहिर जान्छ, र कतै राखिँदैन।',
  notNow: 'अहिले होइन',
};
