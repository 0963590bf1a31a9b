food:
  {
    en: Food,
    tr: Yemek,
    es: Comida,
    de: Essen,
    fr: À table,
    it: Cibo,
    pt: Comida,
    ja: 食事,
  }
travel:
  {
    en: Travel,
    tr: Seyahat,
    es: Viajes,
    de: Reisen,
    fr: Voyage,
    it: Viaggi,
    pt: Viagem,
    ja: 旅行,
  }
work:
  {
    en: Work,
    tr: İş,
    es: Trabajo,
    de: Arbeit,
    fr: Travail,
    it: Lavoro,
    pt: Trabalho,
    ja: 仕事,
  }
feelings:
  {
    en: Feelings,
    tr: Duygular,
    es: Sentimientos,
    de: Gefühle,
    fr: Sentiments,
    it: Sentimenti,
    pt: Sentimentos,
    ja: 気持ち,
  }
small-talk:
  {
    en: Small talk,
    tr: Sohbet,
    es: Charla,
    de: Smalltalk,
    fr: Conversation,
    it: Chiacchiere,
    pt: Bate-papo,
    ja: 雑談,
  }
health:
  {
    en: Health,
    tr: Sağlık,
    es: Salud,
    de: Gesundheit,
    fr: Santé,
    it: Salute,
    pt: Saúde,
    ja: 健康,
  }
false-friends:
  {
    en: False friends,
    tr: Yalancı dostlar,
    es: Falsos amigos,
    de: Falsche Freunde,
    fr: Faux amis,
    it: Falsi amici,
    pt: Falsos amigos,
    ja: 空似言葉,
  }
greetings:
  {
    en: Greetings,
    tr: Selamlaşma,
    es: Saludos,
    de: Begrüßung,
    fr: Salutations,
    it: Saluti,
    pt: Saudações,
    ja: あいさつ,
  }
directions:
  {
    en: Directions,
    tr: Yol tarifi,
    es: Indicaciones,
    de: Orientierung,
    fr: Orientation,
    it: Indicazioni,
    pt: Direções,
    ja: 道案内,
  }
hotel:
  {
    en: Hotel,
    tr: Otel,
    es: Hotel,
    de: Hotel,
    fr: Hôtel,
    it: Albergo,
    pt: Hotel,
    ja: ホテル,
  }
shopping:
  {
    en: Shopping,
    tr: Alışveriş,
    es: Compras,
    de: Einkaufen,
    fr: Achats,
    it: Acquisti,
    pt: Compras,
    ja: 買い物,
  }
time:
  {
    en: Time,
    tr: Zaman,
    es: Hora y fecha,
    de: Zeit,
    fr: Heure et date,
    it: Ora e data,
    pt: Hora e data,
    ja: 時間,
  }
weather:
  {
    en: Weather,
    tr: Hava durumu,
    es: El tiempo,
    de: Wetter,
    fr: Météo,
    it: Meteo,
    pt: Clima,
    ja: 天気,
  }
family:
  {
    en: Family,
    tr: Aile,
    es: Familia,
    de: Familie,
    fr: Famille,
    it: Famiglia,
    pt: Família,
    ja: 家族,
  }
home:
  {
    en: Home,
    tr: Ev,
    es: En casa,
    de: Zuhause,
    fr: À la maison,
    it: Casa,
    pt: Em casa,
    ja: 家,
  }
emergencies:
  {
    en: Emergencies,
    tr: Acil durumlar,
    es: Emergencias,
    de: Notfälle,
    fr: Urgences,
    it: Emergenze,
    pt: Emergências,
    ja: 緊急時,
  }
