# What the checks in tests/content doubt although it is right, with the reason.
# An entry that is no longer needed fails the checks.

# Words of the rows that a dictionary lacks, by language.
rows:
  en:
    Wi-Fi: The trademark's own spelling.
  tr:
    ATM: The usual abbreviation for a cash machine.
    Büyükelçiliğimle: Regular form of "büyükelçilik", with "my" and "with".
    Wi-Fi: The trademark's own spelling.
    âşık: Standard spelling; without the circumflex it is "anklebone".
    bozdurabilirim: Regular form of "bozdurmak", with "can" and "I".
    euro: The everyday spelling, beside the official "avro".
    internetten: Regular form of "internet", with "from".
    oteldesin: Regular form of "otel", with "at" and "you are".
    resmî: Standard spelling; without the circumflex it is "its picture".
    rüzgârlı: Standard spelling; the circumflex softens the g.
  es:
    check-out: The English loan that hotels use.
    Lléveme: The command "lleve" with "me", which calls for the accent.
    Sígame: The command "siga" with "me", which calls for the accent.
    comodísima: Regular superlative of "cómoda".
    diabético: Standard adjective from "diabetes".
    refri: Everyday Latin American short form of "refrigerador".
  de:
    Ana: A first name.
    Check-out: Established English loan.
    Beeil: Command form of "beeilen", whose final e is optional.
    Schokokuchen: Everyday short form of "Schokoladenkuchen".
    Snack: Established English loan.
  it:
    Ana: A first name.
    wifi: Common spelling of Wi-Fi.
  pt:
    check-out: The English loan that hotels use.
    wi-fi: Common spelling of Wi-Fi.

# Words of the English explanations that the dictionary lacks.
explanations:
  en:
    Buenos: Buenos Aires.
    Costa: Costa Rica.
    Rica: Costa Rica.
    São: São Paulo.
    Paulo: São Paulo.
    Édith: Édith Piaf.
    Eugène: Eugène Poubelle.
    Poubelle: Eugène Poubelle.
    Wi-Fi: The trademark's own spelling.
    café: English keeps the accent.
    cold-hearted: Regular compound.
    else's: As in "someone else's".
    ds: Names two letters.
    gh: Names two letters.
    gn: Names two letters.
    ie: Names two letters.
    nh: Names two letters.
    ny: Names two letters.
    qu: Names two letters.
    rr: Names two letters.
    ue: Names two letters.

# Japanese text that kuromoji reads otherwise, with the romanization it keeps.
readings:
  # Numbers with counters, which kuromoji reads one character at a time.
  一人: {hitori: Irregular count of people.}
  二人: {futari: Irregular count of people.}
  お二人: {ofutari: Irregular count of people.}
  二日: {futsuka: Irregular count of days.}
  一本: {ippon: The counter's h becomes pp after "one".}
  一杯: {ippai: The counter's h becomes pp after "one".}
  一泊: {ippaku: The counter's h becomes pp after "one".}
  七時: {shichiji: Seven is "shichi" on the clock.}
  九時: {kuji: Nine is "ku" on the clock.}
  十分: {juppun: Ten minutes; "jūbun" is "enough".}

  # Spellings with several readings.
  何: {nan: The form before "desu".}
  何曜日: {nan'yōbi: Days of the week are asked for with "nan".}
  辛い: {karai: Spicy; "tsurai" is "painful".}
  日本: {nihon: The everyday reading; "nippon" is ceremonial.}
  空: {kara: Empty; "sora" is "sky".}
  角: {kado: A street corner; "kaku" is "angle".}
  市場: {ichiba: A market with stalls; "shijō" is the economic one.}
  この辺: {kono hen: The reading "atari" is usually written 辺り.}
  後: {ato: The everyday "after"; "nochi" is formal.}
  上: {ue: The reading as a word of its own.}
  下: {shita: Physically under; "moto" is figurative.}
  開いています: {aite imasu: A shop that is open takes "aku".}
  開きません: {akimasen: A window that is stuck takes "aku".}
  降ります: {furimasu: Snow falls; "orimasu" is "get off".}
  はいりません: {wa irimasen: The topic particle and "not need"; not "enter".}

  # Compounds whose second part is voiced.
  何階: {nangai: Voiced after n; "nankai" is also heard.}
  入り口: {iriguchi: The usual voiced form.}
  本革: {hongawa: The usual voiced form.}
  一日中: {ichinichijū: The ending for "throughout" is "jū".}
  日焼け止め: {hiyakedome: The usual voiced form.}

  # Others.
  どういう: {dō iu: Romanized as it is spelled; kuromoji gives the sound "yū".}
  試着して: {shichaku shite: The dictionary lacks the word.}
  ATM: {ētīemu: Latin letters have no reading in the dictionary.}
  Wi-Fi: {waifai: Latin letters have no reading in the dictionary.}
  行って:
    itte: From 行く, "go"; "okonatte" is "carry out".
  試着室:
    shichakushitsu: kuromoji does not know the word.
  開きます:
    akimasu: The usual reading for a place that opens its doors.
  空いてたら:
    suitetara: A stomach "suku"; "aku" is for seats and rooms.
