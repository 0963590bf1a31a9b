have-reservation:
  from: 8c8c0b
  labels: ich | haben | eine | Reservierung
  keywords: Buchung, gebucht, reserviert, einchecken, Rezeption, Empfang
  glosses: my = meine | it/Ho = ich-habe
  en: «Reservation» passt für Zimmer, Tisch und Flug. In Großbritannien hörst du auch "a booking".
  tr: Statt "haben" sagt man "meine Reservierung existiert". Der Besitzer zeigt sich nur in der Endung «-um».
  es: «Reservación» ist in Mexiko und Mittelamerika üblich. In Spanien und weiten Teilen Südamerikas sagt man "reserva".
  de: Das Deutsche hängt an den fremden Stamm sein eigenes «-ung». Und man "hat" die Reservierung, während sie im Türkischen "existiert".
  fr: Die Endung «-tion» beginnt mit einem scharfen s, nicht mit z, und endet nasal. Mit "au nom de" nennst du den Namen, auf den sie läuft.
  it: «Prenotazione» ist eine Vormerkung. Das Verb für reservieren heißt "prenotare".
  pt: Das Nomen heißt einfach «reserva», ohne lange Endung. Sein erstes r klingt in den meisten Teilen Brasiliens wie ein h.
  ja: Statt "ich habe" steht hier das Verb "machen". «しています» sagt, dass sie gemacht wurde und noch gilt.
room-available:
  from: 3b223c
  labels: Sie | haben | ein | Zimmer | frei
  keywords: Unterkunft, verfügbar, buchen, Übernachtung, Einzelzimmer, Doppelzimmer
  glosses: your = Ihr | you-have = Sie-haben
  en: «Available» folgt hier dem Nomen. "A free room" könnte klingen, als wolltest du nicht bezahlen.
  tr: Du fragst, ob "Ihr leeres Zimmer" existiert. Die Antwort lautet «var», gibt es, oder "yok", gibt es nicht.
  es: «Libre» heißt unbesetzt, kostenlos ist "gratis". In Mexiko heißt das Zimmer oft "cuarto".
  de: «Frei» steht hier ohne Endung hinter dem Nomen, wie in "etwas frei haben". In den romanischen Sprachen folgen Adjektive ohnehin meist dem Nomen.
  fr: Eine «chambre» ist ein Zimmer zum Schlafen. Ist keins mehr frei, hängt das Hotel das Schild "complet" aus.
  it: «Camera» ist ein Schlafzimmer, verwandt mit "Kammer", und keine Kamera. Das Hotel als Ganzes fragst du mit dem Plural "avete".
  pt: «Vago» heißt hier "frei", kann aber auch "vage" bedeuten. «Quarto» ist zugleich das Wort für "vierter".
  ja: «空いている», "ist frei", ist ein Verb und steht vor dem Nomen, das es beschreibt. Du fragst, ob es so ein Zimmer gibt.
cannot-find-key:
  from: b7be36
  labels: ich | können | nicht | finden | mein | Schlüssel
  keywords: verloren, weg, Zimmerkarte, ausgesperrt, verlegt, Zimmerschlüssel
  en: Bei einer erfolglosen Suche sagt man üblicherweise «can't». Das wörtliche "I don't find my key" klingt fremd.
  tr: Zwei Wörter enthalten alles. Auf «bul-», finden, folgen «-amı-» für "nicht können", «-yor-» für "gerade" und «-um» für "ich".
  es: Wie wir sagt das Spanische einfach "ich finde nicht". Das o von "encontrar" wird zu «-ue-», wenn es betont ist.
  de: «Nicht» steht erst nach dem Objekt, ganz am Satzende. Die romanischen Zeilen verneinen schon vor dem Objekt.
  fr: '"Können" ist nicht nötig. «Ma» ist weiblich, weil «clé» es ist, egal wem der Schlüssel gehört.'
  it: «Non trovo» genügt, wie "ich finde nicht". Willst du betonen, dass du gesucht hast, sag "non riesco a trovare".
  pt: «Não consigo» steht für vergebliches Bemühen. «Achar» ist in Brasilien das alltägliche "finden", neben "encontrar".
  ja: Der Schlüssel ist das Subjekt, und er findet sich nicht. Wer sucht, wird gar nicht erwähnt.
breakfast-included:
  from: 8a3c8e
  labels: sein | das | Frühstück | inbegriffen
  keywords: inklusive, Preis, Halbpension, Frühstücksbuffet, enthalten, dabei
  glosses: little-lunch = klein-Mittagessen | pt/O = der
  en: Mahlzeiten stehen im Englischen meist ohne Artikel. «Is» rückt nach vorn und macht so die Frage.
  tr: «Kahvaltı» kommt von "kahve altı", "unter dem Kaffee", der Grundlage, die man vorher isst. «Mi» macht die Frage.
  es: In einer Frage kann das Subjekt am Ende stehen. «Desayuno» beendet ein "ayuno", ein Fasten.
  de: Das «Frühstück» ist ein "frühes Stück". Englisch und Spanisch benennen es nach dem Fastenbrechen, Türkisch und Portugiesisch nach dem Kaffee.
  fr: «Compris» heißt "inbegriffen" und auch "begriffen". Das Frühstück ist ein "kleines Mittagessen", in Québec einfach «déjeuner».
  it: Die Wörter stehen wie in der Aussage, die Frage zeigt sich nur in der Satzmelodie. «Inclusa» ist weiblich wie «colazione».
  pt: In Brasilien ist das Frühstück der "Kaffee des Morgens", egal was du trinkst. In Portugal sagt man "pequeno-almoço".
  ja: Wörtlich fragst du, ob das Frühstück "angehängt" ist. «朝食» ist das Wort der Hotels, zu Hause sagt man "asagohan".
wifi-password:
  from: bc9039
  labels: was | sein | das | WLAN | Passwort
  keywords: Wi-Fi, Wifi, Internet, Kennwort, Netzwerk, Zugangscode
  en: Zwei Nomen stehen ohne Bindeglied nebeneinander, das letzte, «password», ist das Grundwort. Sag «Wi-Fi», denn "WLAN" kennt kaum jemand.
  tr: 'Die Endung «-si» verbindet die beiden Nomen: "WLAN sein Passwort". «-dir» ist ein etwas förmliches "ist".'
  es: Nach einer bestimmten Angabe fragst du mit «cuál». "Qué es" wollte wissen, was ein Passwort überhaupt ist.
  de: Das Deutsche fragt, «wie» das Passwort ist, die anderen Zeilen fragen mit "was" oder "welches". Und statt «WLAN» sagen sie alle "Wi-Fi".
  fr: «Code» ist ein üblicher kurzer Ersatz für "mot de passe". «Wifi» spricht man "wiefie".
  it: «Qual è» schreibt man ohne Apostroph. Beide Nomen stammen aus dem Englischen, stehen aber in italienischer Reihenfolge.
  pt: Das Passwort kommt zuerst, und «do» verschmilzt "von" und "dem". Gesprochen fällt «é» oft weg.
  ja: «の» verbindet die Nomen wie unser Genitiv-s. «Wi-Fi» bleibt meist in lateinischen Buchstaben.
price-per-night:
  from: 13588a
  labels: wie | viel | sein | es | pro | Nacht
  keywords: Preis, Kosten, Zimmerpreis, Übernachtung, teuer, Tarif
  en: «How much» mit «is» fragt nach dem Preis, ohne ein Wort für "kosten". Gesprochen heißt «per night» oft "a night".
  tr: «Geceliği» ist "sein Nachtpreis", abgeleitet von «gece-», Nacht. Dasselbe Wort kann auch ein Nachthemd meinen.
  es: «Cuánto» ist "wie viel" in einem Wort. Für "pro" steht «por», nicht "para".
  de: Das Deutsche braucht «es» als Subjekt und zwei Wörter für «wie viel». Im Spanischen, Italienischen und Portugiesischen genügen ein Fragewort und das Verb.
  fr: Gesprochen bleibt «combien» dort, wo in der Antwort der Preis steht. «Par nuit» hat keinen Artikel.
  it: 'Das Italienische kennt zwar "per", doch beim Preis pro Nacht steht meist «a»: «a notte».'
  pt: «Quanto» heißt "wie viel". In der Antwort fällt vielleicht das Wort "diária", denn brasilianische Hotels nennen einen Tagespreis.
  ja: «泊» zählt Übernachtungen. "Eine Nacht" neben «いくら» zu stellen, genügt schon für "pro".
leave-luggage:
  from: 92bf21
  labels: können | ich | lassen | mein | Gepäck | hier
  keywords: Koffer, Taschen, Gepäckaufbewahrung, abstellen, aufbewahren, unterstellen
  glosses: my = meine | the = die | en/bags = Taschen | es/maletas = Koffer | pt/malas = Koffer | fr/bagages = Gepäckstücke | it/bagagli = Gepäckstücke
  en: «Bags» schließt Koffer ein. "Luggage" heißt dasselbe, hat aber wie "Gepäck" keinen Plural.
  tr: 'Das Nomen reiht drei Endungen: «-lar-» für den Plural, «-ım-» für "mein" und «-ı» fürs Objekt. "Ich" kommt zuletzt, in «miyim».'
  es: Wie "meine" tritt «mis» in den Plural, passend zu «maletas». In Argentinien heißen Koffer "valijas".
  de: «Gepäck» bleibt im Singular, egal wie viele Stücke es sind. Türkisch, Englisch und die romanischen Sprachen nehmen hier den Plural.
  fr: Anders als "Gepäck" ist «bagages» zählbar und steht meist im Plural. Abfällig wie unsere "Bagage" klingt es nicht.
  it: Das Gepäck ist offensichtlich deins, darum genügt der Artikel «i». Das kurze «qui» rückt direkt hinter das Verb.
  pt: «Malas» sind Koffer und haben nichts mit dem spanischen Wort für "schlecht" zu tun. «Minhas» steht passend im weiblichen Plural.
  ja: «預け-» heißt etwas in Obhut geben, so wie Geld auf der Bank. «-られます» ergänzt "können".
no-hot-water:
  from: 40849e
  labels: es | geben (es gibt) | nicht | warm | Wasser
  keywords: Dusche, kalt, Boiler, Warmwasser, heiß, Beschwerde
  glosses: "fr/y = da | it/c' = da | en/hot = heiß | tr/yok = gibt-es-nicht : es-gibt + nicht"
  en: «There» zeigt auf keinen Ort und füllt nur den Platz des Subjekts. «No» verneint wie "kein" das Nomen.
  tr: «Yok» ist ein einziges Wort für "es gibt kein". Sein Gegenteil ist "var".
  es: «Hay» braucht kein Subjekt und ändert sich im Plural nicht. Am Wasserhahn steht C für «caliente», also warm.
  de: Im Deutschen «gibt» es etwas, Englisch und Italienisch sagen "ist", Französisch und Portugiesisch "hat". Und «warmes» Wasser heißt in der englischen Zeile "heißes".
  fr: Die Verneinung umschließt «y a» in der festen Wendung "il y a". Schnell gesprochen bleibt vom Anfang nur «y a pas».
  it: «C'è», wörtlich "da ist", heißt "es gibt". «Calda» klingt nach "kalt", bedeutet aber warm.
  pt: In Brasilien steht «tem», hat, ohne Subjekt für "es gibt". In Portugal und in förmlichen Texten heißt es "há".
  ja: Warmes Wasser hat ein eigenes Wort, «お湯», neben "mizu" für kaltes. Du sagst, dass es nicht herauskommt.
another-towel:
  from: 93f8b6
  labels: ich | brauchen | ein | weiteres | Handtuch
  keywords: Badetuch, zusätzlich, Zimmerservice, Bad, Dusche, Handtücher
  glosses: one = ein | one-flat-thing = ein-Stück | ja/もう = noch
  en: «Another» ist "an" und "other" in einem Wort. Es kann "noch ein" oder "ein anderes" heißen.
  tr: '«Bir» und «daha» umrahmen das Nomen und ergeben "noch ein". «Lazım» ist kein Verb: Das Handtuch ist "mir nötig".'
  es: «Otra» allein heißt "noch eine" oder "eine andere". Ein "una" davor ist ein klassischer Anfängerfehler.
  de: Das Deutsche trennt «noch ein» von "ein anderes". Englisch, Spanisch, Französisch und Italienisch lassen das hier offen.
  fr: «Il me faut» sagt, dass "mir" etwas nötig ist, mit einem leeren «il». «Serviette» ist nicht nur die Serviette, sondern auch das Handtuch.
  it: Das Handtuch ist das Subjekt von «serve». «Asciugamano» heißt wörtlich "Trockne-Hand".
  pt: Für ein zusätzliches Handtuch sagt man «mais uma», noch eins. "Outra" könnte auch einen Austausch meinen.
  ja: Flache Dinge wie Handtücher und Fahrkarten zählt man mit «枚». «もう» heißt vor einer Zahl "noch".
wake-at-seven:
  from: c8c239
  labels: wecken | mich | um | sieben | Uhr | bitte
  keywords: Weckruf, Weckdienst, Wecker, aufwecken, morgens, Rezeption
  glosses: the = die | at-the = um-die | en/Wake = wecken-Sie | tr/uyandırın = wecken-Sie | it/svegli = wecken-Sie | pt/acorde = wecken-Sie
  en: Nach «at» versteht man eine bloße Zahl als Uhrzeit. Der Weckruf im Hotel heißt "wake-up call".
  tr: «Uyan-» heißt aufwachen, und «-dır-» macht daraus wecken. "Um" ist die Endung «-de».
  es: «Las» steht im weiblichen Plural, weil es die ungesagten "horas", Stunden, vertritt.
  de: «Um» heißt sonst "ungefähr" oder "herum", nennt hier aber die genaue Zeit. «Uhr» lassen Englisch, Spanisch und Italienisch hier weg.
  fr: Mit «merci de» bittest du, indem du im Voraus dankst. «Heures» darf nach der Zahl nicht fehlen.
  it: '«Mi» steht vor der höflichen Befehlsform. Bei Freunden hinge es hinten an: "svegliami".'
  pt: Der Akzent auf «às» zeigt, dass Präposition und Artikel verschmolzen sind. «Acorde» meint wecken, nicht vereinbaren wie im Spanischen.
  ja: Sieben heißt oft "nana", vor «時» aber meist "shichi". Der Weckruf ist ein "mōningu kōru".
room-noisy:
  from: 6cb860
  labels: das | Zimmer | sein | zu | laut
  keywords: Lärm, Krach, ruhig, Beschwerde, hellhörig, schlafen
  en: «Too» nennt wie unser "zu" ein Übermaß und macht den Satz zur Beschwerde. "Very" würde nur beschreiben.
  tr: «Gürültü-» ist der Lärm, und «-lü» heißt "mit". Oft nimmt man für "zu" auch "çok", sehr.
  es: «Ruidosa» richtet sich nach dem weiblichen Nomen. «Demasiado» ist hier ein Adverb und behält sein o.
  de: «Laut» gilt für Töne und für Orte, was das Englische in "loud" und "noisy" trennt. Das Wort der türkischen und der romanischen Zeilen ist von "Lärm" abgeleitet.
  fr: «Bruyante» ist mit "bruit", Lärm, verwandt. Das weibliche «-e» macht das t davor hörbar.
  it: «Rumorosa» kommt von "rumore", Lärm, wie unser "rumoren".
  pt: '«Demais» folgt dem Adjektiv, das es verstärkt. Nach einem freundlichen Wort kann es ein Lob sein: "bom demais".'
  ja: Für "zu" steht hier das Verb «-すぎます», überschreiten. Es hängt am Stamm von "urusai", laut.
leaving-tomorrow:
  from: 5573a4
  labels: wir | abreisen | morgen
  keywords: auschecken, Abreise, abfahren, letzte Nacht, abreisen, Check-out
  en: Die Verlaufsform auf «-ing» dient auch für einen Plan, der schon feststeht. Ein "will" ist nicht nötig.
  tr: «Ayrıl-» heißt sich von einem Ort oder Menschen trennen. Von einem Paar gesagt, könnte der Satz auch die Trennung ankündigen.
  es: «Vamos» allein heißt "wir gehen". Mit «nos» wird aus dem Gehen ein Weggehen.
  de: Erst das «ab» am Satzende verrät, dass ihr geht und nicht anreist. Das englische "leave" sagt das ohne Zusatz.
  fr: «Partons» kann allein stehen, bei "quitter" sagt man dazu, was man verlässt. Für einen festen Plan genügt das Präsens.
  it: «Partiamo» heißt zu einer Reise aufbrechen. Nur kurz aus dem Hotel gehen wäre "usciamo".
  pt: «Embora» macht aus "gehen" "weggehen". Es ist aus "em boa hora" entstanden, zu guter Stunde.
  ja: Das Japanische hat kein Futur, die Zeit legt «明日» fest. «出発» steht auch am Flughafen auf den Abflugschildern.
one-more-night:
  from: 0a4bc9
  labels: können | ich | bleiben | eine | mehr | Nacht
  keywords: verlängern, Verlängerung, länger, zusätzlich, Buchung, Aufenthalt
  glosses: ja/もう = noch
  en: «More» steht zwischen Zahl und Nomen. «Stay» braucht vor einer Zeitdauer kein "for".
  tr: «Daha» folgt dem, wovon du mehr willst. «-abil-» fragt nach der Erlaubnis ebenso wie nach dem Können.
  es: 'Das Verb für "bleiben" ist reflexiv, daher «-me». «Más» folgt dem Nomen: "eine Nacht mehr".'
  de: Das Deutsche sagt «noch», wo Englisch und die romanischen Sprachen hier "mehr" sagen. «Bleiben» steht am Ende.
  fr: «Rester» heißt "bleiben", nicht "rasten". Etwas Zusätzliches ist «de plus» und steht hinter dem Nomen.
  it: «In più» heißt "zusätzlich" und folgt dem Nomen. «Restare» ist bleiben, sich ausruhen heißt "riposare".
  pt: «Mais» steht wie unser "noch" vor der Zahl. «Ficar» heißt auch "werden" und "sich befinden".
  ja: «一泊» ist schon der Aufenthalt für eine Nacht. Du fragst darum nur, ob du noch einen "machen" kannst.
which-floor:
  from: c23202
  labels: welcher | Stock | sein | der | Pool | in
  keywords: Schwimmbad, Etage, Stockwerk, Geschoss, schwimmen, Schwimmbecken
  glosses: en/on = auf
  en: «On» bleibt am Ende stehen, weit weg von «floor». In den USA ist der "first floor" unser Erdgeschoss.
  tr: Die Endung «-ta» heißt "in" oder "an". So lautet "-da" nach einem stimmlosen Konsonanten wie t.
  es: «En» steht wie bei uns vor dem Fragewort. Der Pool heißt in Mexiko "alberca", in Argentinien "pileta".
  de: Im Deutschen ist man «in» einem Stock, im Englischen "auf" ihm. Unser erster Stock ist in den USA und in Japan schon der zweite.
  fr: 'Eine «étage» liegt über dem Erdgeschoss, das wie bei uns einen eigenen Namen hat: "rez-de-chaussée".'
  it: «Piano» ist ein Stockwerk. Es heißt auch "Plan", "langsam" und "leise".
  pt: «Andar» ist das Stockwerk und auch das Verb "gehen". Für einen festen Ort steht «fica».
  ja: «何» steht anstelle der Zahl vor «階», dem Zählwort für Stockwerke. Das Erdgeschoss zählt als erster Stock.
separate-beds:
  from: 161f9e
  labels: wir | vorziehen | getrennt | Betten
  keywords: Einzelbetten, Zweibettzimmer, Doppelbett, bevorzugen, Zimmer
  glosses: some = einige
  en: Als Adjektiv endet «separate» auf ein schwaches "rit". Als Verb endet es wie "rate", mit vollem Vokal.
  tr: Vorziehen heißt "Vorzug machen". «Yatak» bleibt im Singular, weil es die Art meint und keine bestimmten Betten.
  es: «Separadas» folgt auf «camas» und übernimmt den weiblichen Plural. Ein Doppelbett ist eine "cama matrimonial".
  de: Die Vorliebe steckt im Adverb «lieber», das Verb ist nur "haben". Englisch und die romanischen Sprachen sagen "wir bevorzugen".
  fr: Das Nomen im Plural braucht «des» davor. Auf Buchungsseiten heißen sie "lits jumeaux", Zwillingsbetten.
  it: «Letti» und «separati» zeigen beide den Plural mit «-i». Ein Zimmer mit Doppelbett ist eine "matrimoniale".
  pt: «Preferimos» lautet in Gegenwart und Vergangenheit gleich. Einzelbetten sind "camas de solteiro", Junggesellenbetten.
  ja: 'Du nennst deine Wahl, indem du sie gut findest: «がいい». Das Zeichen «々» wiederholt das vorige.'
sheets-dirty:
  from: 1a7dad
  labels: die | Laken | sein | schmutzig
  keywords: Laken, Bettlaken, dreckig, Flecken, sauber, Beschwerde
  en: Den Plural sieht man an «sheets» und «are», aber nicht an «the» oder am Adjektiv.
  tr: Ein Nomen und danach ein Adjektiv ergeben einen ganzen Satz. Vertauscht heißt es nur "schmutzige Laken".
  es: «Están» beschreibt ihren Zustand. Betone «sábanas» auf der ersten Silbe, denn "sabanas", auf der zweiten betont, sind Savannen.
  de: «Bettwäsche» fasst alles im Singular zusammen, daher «ist». Englisch, Türkisch und die romanischen Sprachen zählen die Laken im Plural.
  fr: «Sales» heißt "schmutzig" und hat mit dem "Sale" im Schaufenster nichts zu tun. Das p und das s von «draps» sind stumm.
  it: Ein Laken ist das männliche "lenzuolo". Die Garnitur auf dem Bett heißt aber «le lenzuola», ein weiblicher Plural auf a.
  pt: Der Singular ist "lençol". Wie die meisten Nomen auf l tauscht es diesen Buchstaben im Plural gegen «-is».
  ja: «汚れています» sagt, dass sie schmutzig geworden sind und es noch sind. «シーツ» kommt vom englischen Plural, gilt aber auch für ein Laken.
change-rooms:
  from: c2f90c
  labels: ich | wollen | wechseln | Zimmer
  keywords: tauschen, umziehen, anderes Zimmer, Zimmerwechsel, Beschwerde
  en: «Rooms» steht im Plural, weil zum Tausch zwei gehören. "Change the room" könnte heißen, es umzugestalten.
  tr: Die Reihenfolge lautet Zimmer, wechseln, wollen, ich. «Değiş-» heißt sich ändern, und «-tir-» sagt, dass du es bewirkst.
  es: «Cambiar de» ohne Artikel heißt wechseln. "Cambiar la habitación" kann bedeuten, das Zimmer zu verändern.
  de: Das Deutsche trennt «wechseln» und "ändern". Englisch, Spanisch und Französisch nehmen hier ein Verb, das beides heißt, und zeigen den Unterschied am Objekt.
  fr: Auf «changer de» folgt ein bloßes Nomen im Singular. Nach demselben Muster wechselt man Züge und Meinungen.
  it: Zwischen «cambiare» und «camera» steht nichts. Das bloße Nomen zeigt, dass du ein anderes willst.
  pt: «Queria» ist der Form nach Vergangenheit, aber ein höflicher Wunsch für jetzt. Mit «trocar de» wechselt man auch die Kleidung.
  ja: Die Endung «-たい» heißt "wollen". Das offene Ende mit «が», aber, überlässt den nächsten Schritt höflich der Rezeption.
window-stuck:
  from: e7a9ca
  labels: das | Fenster | nicht | aufgehen
  keywords: klemmt, öffnen, kaputt, lüften, frische Luft, Reparatur
  en: «Won't» meint hier nicht die Zukunft. Es klingt, als weigere sich das Fenster, wie in "es will nicht aufgehen".
  tr: «Aç-» heißt etwas öffnen. Mit dem Passivsuffix «-ıl-» wird daraus "geöffnet werden" oder "aufgehen".
  es: Mit «se» heißt es, das Fenster "öffnet sich nicht". Wer es versucht, spielt keine Rolle.
  de: Das Deutsche trennt "aufgehen", hier in «geht», von "aufmachen". Solche Verbpaare hat auch das Japanische, dem Englischen genügt "open" für beides.
  fr: Was aufgeht, "öffnet sich". Das reflexive «s'» bleibt bei seinem Verb, zwischen «ne» und «pas».
  it: «Si» macht das Fenster zum Subjekt von «apre». Das Fenster im Auto oder Zug ist ein "finestrino".
  pt: Ein "sich" ist nicht nötig. In Brasilien sagt man auch "não quer abrir", es will nicht aufgehen.
  ja: Das Japanische hat Verbpaare wie "aufgehen" und "aufmachen". «開きません» heißt, es geht nicht auf, "akemasen", du machst es nicht auf.
paid-online:
  from: b09959
  labels: ich | schon | bezahlen | online
  keywords: Vorkasse, Zahlung, Internet, Buchung, Rechnung, im Voraus
  glosses: en:paid = zahlte | es:paid = zahlte | pt:paid = zahlte | have = habe
  en: Im amerikanischen Englisch steht bei «already» die einfache Vergangenheit. Britisch sagt man lieber "I've already paid".
  tr: Du zahlst "vom Internet", mit der Endung «-ten». «Zaten» deutet an, dass man nicht noch einmal fragen muss.
  es: Das stumme u in «pagué» hält das g von "pagar" hart. "Por internet" ist so üblich wie «en línea».
  de: Beide Adverbien stehen in der Klammer aus «habe» und «bezahlt». Französisch und Italienisch nehmen nur das "schon" hinein.
  fr: «Déjà», wie in "Déjà-vu", steht zwischen Hilfsverb und Partizip. «En ligne» ist eine Übersetzung von "online".
  it: «Già» trennt die beiden Teile des Perfekts. «Online» ist wie bei uns unverändert entlehnt.
  pt: «Pela» verschmilzt "por" und "a", du hast also "durch das Internet" gezahlt. «Já» mit der einfachen Vergangenheit heißt "habe schon".
  ja: «ネット» ist aus "intānetto" gekürzt, und «で» nennt es als Mittel. Bei einem Verb in der Vergangenheit heißt «もう» "schon".
dogs-allowed:
  from: 6fc523
  labels: sein | Hunde | erlaubt
  keywords: Haustiere, Hund, tierfreundlich, Tiere, gestattet, mitbringen
  glosses: the = die | you-all = Sie
  en: Das Passiv lässt offen, wer die Regel aufstellt. Ohne Artikel meint «dogs» Hunde allgemein.
  tr: Der Singular «köpek» steht für Hunde allgemein. «Kabul ediliyor» ist das Passiv von "kabul etmek", annehmen.
  es: «Se» bildet ein Passiv ohne Hilfsverb. Das Verb steht im Plural, weil «perros» sein Subjekt ist.
  de: Wort für Wort wie im Englischen. «Hunde» steht ohne Artikel, wo Französisch und Italienisch hier auch für Hunde im Allgemeinen einen setzen.
  fr: Das Nomen bleibt vorn, und «ils» greift es für die Frage hinter dem Verb auf. Auch Hunde allgemein bekommen «les».
  it: Das Subjekt kommt zuletzt, und «ammessi» steht schon passend im Plural. Hunde als Art bekommen den Artikel «i».
  pt: Du fragst das Personal, mit «vocês», ob es Hunde akzeptiert. In Portugal sind «cachorros» Welpen, Hunde heißen dort "cães".
  ja: Du fragst, ob auch ein Hund übernachten kann. Die Könnensform des Verbs übernimmt die Rolle von "erlaubt".
here-is-id:
  from: 736b69
  labels: hier | sein | mein | Ausweis
  keywords: Personalausweis, Pass, Papiere, einchecken, Reisepass, Dokumente
  glosses: it/il = das
  en: «Here is» begleitet das Überreichen, und das Subjekt folgt dem Verb. «ID» spricht man als zwei Buchstaben, "ai-di".
  tr: «İşte» präsentiert etwas ohne Verb, zu Amtspersonen sagt man oft "buyurun". Das letzte k von "kimlik" wird vor «-im» zu ğ.
  es: «Identificación» versteht man überall. Der Personalausweis hat je nach Land eigene Namen, etwa "cédula" und "DNI".
  de: «Ausweis» kommt von "sich ausweisen". Die anderen Zeilen benennen ihn meist nach der Identität oder sagen einfach "Dokument".
  fr: «Voici» ist aus "vois ci" entstanden, sieh hier. Eine «pièce» ist hier ein amtliches Papier, sonst eine Münze oder ein Zimmer.
  it: «Ecco» ist kein Verb und sagt doch das ganze "hier ist". Wer an der Rezeption ein «documento» verlangt, meint den Ausweis.
  pt: «Documento» allein versteht man als Ausweis. Den eigenen Personalausweis nennt man in Brasilien oft "RG".
  ja: «こちら» präsentiert höflich, was du hinhältst. «身分証» heißt wörtlich "Standesnachweis".
sea-view:
  from: 0cab48
  labels: es | haben | Meer | Blick
  keywords: Aussicht, Meer, Strand, Balkon, Zimmer, Seeblick
  glosses: a = einen | the = das | fr/elle = sie
  en: «Sea» steht vor «view» wie in unserem Wort, aber getrennt und mit Artikel. Hotels in den USA werben meist mit "ocean view".
  tr: Die Endung «-sı» verbindet «deniz» und «manzara-» zu einem Begriff. Dann fragst du, ob es das gibt.
  es: Der Blick geht "zum Meer", und «al» verschmilzt "a" und "el". In Spanien sagt man lieber den Plural "vistas".
  de: «Meerblick» ist ein Wort und braucht keinen Artikel. Die romanischen Sprachen nennen erst den Blick und dann, mit Präposition, das Meer.
  fr: «Elle» ist das Zimmer, die weibliche "chambre". Das «-t-» bedeutet nichts und trennt nur zwei Vokale.
  it: Der Blick geht "aufs Meer", wobei "su" und "il" zu «sul» verschmelzen. In Anzeigen steht kurz "vista mare".
  pt: Der Blick geht "zum Meer", mit «para». Gesprochen wird «para o» in Brasilien zu "pro".
  ja: Ein Nomen für "Blick" ist nicht nötig. Du fragst mit «見えます», ob das Meer zu sehen ist.
do-not-disturb:
  from: 42cc76
  labels: bitte | nicht | stören
  keywords: Türschild, Ruhe, schlafen, Privatsphäre, Zimmerservice, ungestört
  glosses: one = man | pt/perturbe = stören-Sie | en/do = tun-Sie
  en: Auf Schildern wird «do not» ausgeschrieben, und das Objekt fehlt. Gesprochen hieße es "please don't disturb me".
  tr: «Rahatsız» ist «rahat-», in Ruhe, plus «-sız», ohne. Das "nicht" ist «-me-», im Hilfsverb.
  es: Schilder befehlen wie bei uns im Infinitiv. «Molestar» heißt einfach "stören".
  de: Mit dem Infinitiv «stören» erspart sich das Schild die Wahl zwischen du und Sie. Türkisch und Portugiesisch nehmen eine echte Befehlsform.
  fr: «Prière de» ist das "bitte" der Aushänge. Wird ein Infinitiv verneint, stehen «ne» und «pas» beisammen davor.
  it: Mit «si prega di», man bittet, sagt ein Schild "bitte". Es ist dasselbe Verb wie in "prego".
  pt: Türschilder in Brasilien nehmen eine echte Befehlsform, «não perturbe». In Portugal steht meist "não incomodar".
  ja: Das japanische Türschild sagt "bitte nicht wecken". «-ないで» mit «ください» bittet darum, etwas zu lassen.
use-elevator:
  from: 07e6a8
  labels: bitte | benutzen | der | Aufzug
  keywords: Fahrstuhl, Lift, nach oben, Stockwerk, Treppe, benutzen
  glosses: en/use = benutzen-Sie | tr/kullanın = benutzen-Sie | es/Use = benutzen-Sie | it/Prenda = nehmen-Sie | pt/Use = benutzen-Sie
  en: Das Verb «use» endet auf ein stimmhaftes s, das Nomen auf ein scharfes. In Großbritannien heißt der «elevator» "lift".
  tr: «Asansör-» ist das französische "ascenseur" in türkischer Schreibung. Die Objektendung «-ü» zeigt, dass ein bestimmter gemeint ist.
  es: «Use» schreibt sich wie im Englischen, hat aber zwei Silben. In Mexiko sagt man "elevador".
  de: Man nimmt den «Aufzug», wie im Französischen und Italienischen. In den übrigen Zeilen "benutzt" man ihn.
  fr: Einen Aufzug "nimmt" man, wie bei uns. «Ascenseur» ist nach dem Aufsteigen benannt, gilt aber auch abwärts.
  it: «Prenda» ist das höfliche "nehmen Sie", zu Freunden sagt man "prendi". "Lo" schrumpft vor einem Vokal zu «l'».
  pt: «Use» ist die Befehlsform von "usar" und klingt in Brasilien meist wie "usi". Auf dem Knopf fürs Erdgeschoss steht oft T, "térreo".
  ja: Das Personal spricht Gäste mit «ご-», einem Nomen und «ください» an. Im Alltag heißt es "tsukatte kudasai".
slept-well:
  from: 38fbe1
  labels: wir | schlafen | sehr | gut
  keywords: ausgeschlafen, erholt, Nacht, Schlaf, bequem, ausgeruht
  glosses: en:slept = schliefen | es:slept = schliefen | pt:slept = schliefen
  en: «Slept» ist die unregelmäßige Vergangenheit von "sleep". Zum Verb gehört das Adverb «well», nicht "good".
  tr: «İyi» ist wie "gut" Adjektiv und Adverb. In der Vergangenheit ist "wir" nur das «-k» am Ende.
  es: «Dormimos» heißt "wir schlafen" und "wir schliefen". Beim Frühstück versteht jeder die Vergangenheit.
  de: «Gut» dient unverändert als Adverb, wofür Englisch und die romanischen Sprachen hier eine eigene Form haben. «Geschlafen» schließt den Satz.
  fr: «Très bien» steht zwischen Hilfsverb und Partizip. So ergibt sich genau die deutsche Reihenfolge.
  it: Die Endung «-issimo» baut das "sehr" in "bene", gut, ein. Das klingt herzlicher als "molto bene".
  pt: «Dormimos» kann Gegenwart oder Vergangenheit sein. Locker sagt man in Brasilien "a gente dormiu", mit dem Verb im Singular.
  ja: «眠れました» heißt "konnten schlafen", so berichtet man meist von einer guten Nacht. «よく» kann auch "oft" heißen.
clean-later:
  from: ae5f4d
  labels: können | Sie | putzen | spät | mehr
  keywords: Zimmerreinigung, sauber machen, reinigen, nicht jetzt, aufräumen, Zimmerservice
  glosses: can-receive = erhalten-kann
  en: «Later» ist wie "später" ein Komparativ auf «-er» und heißt doch nur "nicht jetzt". Das Zimmer wird mitgedacht.
  tr: «Temiz-» ist das Adjektiv "sauber", und «-le-» macht daraus ein Verb. «Daha sonra» heißt wörtlich "mehr danach".
  es: «Más tarde» heißt wörtlich "mehr spät". Mit Artikel ist "la tarde" der Nachmittag.
  de: «Später» ist mit «-er» gesteigert, wie im Englischen. Die romanischen Sprachen sagen hier "mehr spät" und stellen es hinter das Verb.
  fr: Das s von «plus» und das d von «tard» sind stumm. Das ganze Zimmer machen heißt auch "faire le ménage".
  it: Eine Endung wie unser "-er" gibt es nicht, darum steht «più» vor «tardi». «Può» ist das höfliche "können Sie".
  pt: «Mais tarde» kann jede spätere Zeit sein, auch wenn «tarde» zugleich Nachmittag heißt. "Depois" geht auch.
  ja: «後で» heißt "nachher", ohne jede Steigerung. «掃除» gilt fürs Putzen von Räumen, nicht für Wäsche oder Geschirr.
fill-form:
  from: 454b62
  labels: bitte | ausfüllen | dieses | Formular
  keywords: Meldeschein, Anmeldung, ausfüllen, eintragen, Vordruck, einchecken
  glosses: en/fill = füllen-Sie | tr/doldurun = füllen-Sie | es/Llene = füllen-Sie | it/Compili = füllen-Sie-aus | pt/Preencha = füllen-Sie-aus
  en: In den USA heißt es «fill out», genau wie "ausfüllen", in Großbritannien oft "fill in". Beides bedeutet hier dasselbe.
  tr: «Doldurun» ist dasselbe Verb wie beim Füllen eines Glases. Nach «bu» muss das Objekt seine Endung tragen, hier «-u».
  es: «Llene» braucht kein Wort für "aus". In Spanien sagt man "rellene".
  de: «Füllen» und «aus» entsprechen dem englischen "fill out". Im Deutschen steht «aus» aber ganz am Ende.
  fr: «Veuillez», wollen Sie, ist das förmliche "bitte" von Personal und Schildern. Das Formular heißt «formulaire», "forme" ist die Gestalt.
  it: «Compili» und «modulo» erinnern an "kompilieren" und "Modul", sind aber die ganz normalen Wörter für Papierkram.
  pt: «Preencha» gilt für Formulare und Lücken, ein Glas füllen heißt "encher". Der Meldeschein im Hotel ist oft eine "ficha".
  ja: Du schreibst auf das Formular, darum bekommt es «に». «記入» verbindet die Zeichen für "aufzeichnen" und "hineintun".
which-hotel:
  from: 9e9d15
  labels: welches | Hotel | sein | du | in
  keywords: übernachten, wohnen, Unterkunft, untergebracht, wo, absteigen
  glosses: are = bist
  en: Im Alltag bleibt «at» am Ende stehen. "At which hotel" ist richtig, klingt unter Freunden aber steif.
  tr: «Oteldesin» ist ein ganzer Satz, "du bist im Hotel", aus «otel-», «-de-» für "in" und «-sin» für "du bist".
  es: Direkt vor einem Nomen heißt "welches" meist «qué», nicht "cuál". Das h von «hotel» ist stumm.
  de: Der Dativ «welchem» zeigt, dass du schon dort bist. Die Präposition bleibt vor dem Fragewort, im Englischen darf sie ans Ende.
  fr: 'Lockeres Französisch behält die Stellung der Aussage und fragt am Ende: "Du bist in welchem Hotel?"'
  it: «Albergo», mit "Herberge" verwandt, steht neben "hotel". «Sei» heißt "du bist" und "sechs".
  pt: «Você» bleibt auch in der Frage vor seinem Verb. In Brasilien klingt das l am Ende von «hotel» wie ein u.
  ja: «泊まってる» heißt "übernachtest gerade", das i von "-te iru" fällt beim Sprechen weg. Ein «の» am Ende macht die Frage freundlich.
turn-on-heat:
  from: e3a54a
  labels: wie | ich | einschalten | die | Heizung
  keywords: heizen, Heizkörper, Thermostat, kalt, einschalten, aufdrehen
  glosses: on = an | pt/o = das
  en: Mit «turn on» "dreht" man ein Gerät an, auch wenn es nichts zu drehen gibt. Amerikanisch heißt es «the heat», britisch "the heating".
  tr: Im Türkischen "öffnet" man die Heizung, das Licht und den Fernseher. «Nasıl» steht direkt vor dem Verb.
  es: «Prendo» ist in Lateinamerika das Alltagsverb fürs Einschalten. In Spanien sagt man "enciendo" oder "pongo".
  de: Erst das «an» am Ende verrät, dass es ums Einschalten geht. In den romanischen Zeilen sagt das schon das Verb.
  fr: «Comment» mit Infinitiv fragt ohne Subjekt, wie etwas geht. Mit «allumer» zündet man auch eine Kerze an.
  it: «Accendo» gilt fürs Anzünden und fürs Einschalten. In «riscaldamento» steckt "caldo", warm.
  pt: «Ligo» heißt auch "ich verbinde" und "ich rufe an". Zentralheizungen sind in Brasilien selten, darum fragst du nach dem Heizgerät.
  ja: «どうやって», "wie machend", fragt nach der Methode. Such auf der Fernbedienung der Klimaanlage nach «暖房».
must-cancel:
  from: 1c093f
  labels: ich | müssen | stornieren
  keywords: absagen, Stornierung, Buchung, Reservierung, Erstattung, Storno
  glosses: that = zu | cancellation = Storno | cancel-if-not = Storno-wenn-nicht
  en: «Have to» ist das alltägliche "müssen". Es deutet oft an, dass die Umstände dich zwingen.
  tr: Das Türkische sagt "mein Stornieren ist nötig". Die Person ist das «-m» an «etmem», und «lazım» bleibt hier ohne Personalendung.
  es: '«Tengo que» heißt "ich muss". Vorsicht bei «cancelar»: In weiten Teilen Lateinamerikas kann es auch heißen, eine Rechnung zu bezahlen.'
  de: Das Deutsche trennt «stornieren» für Buchungen und "absagen" für Termine. Im Englischen, Spanischen und Französischen genügt ein Verb.
  fr: «Annuler» ist das alltägliche Wort fürs Absagen und klingt nicht so amtlich wie "annullieren".
  it: «Disdire» heißt eine Buchung "absagen", aus "dis-" und "dire", sagen. "Cancellare" bedeutet auch löschen.
  pt: «Preciso», ich brauche, ist in Brasilien ein übliches gesprochenes "ich muss". "Devo cancelar" könnte heißen, dass du wohl stornieren wirst.
  ja: 'Zwei Verneinungen ergeben "müssen": Wenn du nicht stornierst, geht es nicht. «キャンセル» kommt vom englischen "cancel".'
bed-comfortable:
  from: 7a4e1c
  labels: dieses | Bett | sein | so | bequem
  keywords: gemütlich, weich, Matratze, schlafen, komfortabel, kuschelig
  glosses: tr/çok = sehr
  en: Ein betontes «so» ist ein "sehr" mit Gefühl, wie bei uns. Unter Freunden schrumpft «comfortable» zu "comfy".
  tr: «Yatak» kommt von «yat-», sich hinlegen. «Rahat» beschreibt bequeme Dinge und entspannte Menschen.
  es: Die Endung «-ísima» sagt "so sehr". Sie übernimmt Betonung und Akzent von "cómoda".
  de: Das Deutsche verstärkt mit dem Wörtchen «so», wie das Englische. Spanisch und Italienisch hängen hier eine Endung ans Adjektiv.
  fr: «Confortable» hat ein n, wo "komfortabel" ein m hat. Es beschreibt Dinge, ein Mensch fühlt sich "à l'aise".
  it: «-issimo» legt die Begeisterung ins Adjektiv. "Comodo" heißt auch "praktisch".
  pt: Laut Grammatik heißt "dieses" "esta". In Brasilien sagt man aber meist «essa», selbst von dem Bett, in dem man liegt.
  ja: «寝心地» ist das Gefühl, auf etwas zu schlafen. Entsprechende Wörter gibt es fürs Sitzen, Tragen und Fahren.
checkout-time:
  from: 0594b5
  labels: um | welche | Uhrzeit | sein | der | Check-out
  keywords: auschecken, Abreise, wann, Zimmer räumen, Uhrzeit, abreisen
  glosses: what-hour = was-Uhr | ja:hour = Uhr | en/is = ist | es/es = ist | fr/est = ist | it/è = ist | pt/é = ist | ja/です = ist | fr/le = die
  en: 'Das Nomen «checkout» ist ein Wort und steht hier ohne Artikel, ein "um" fehlt. Das Verb schreibt man getrennt: "check out".'
  tr: «Çıkış» steht auch auf Ausgangsschildern, der Check-in heißt "giriş", Eingang. "Um" ist die Endung «-ta».
  es: Für die Zeit eines Ereignisses steht «es» (von "ser"), nicht "está". Viele Hotels sagen «check-out», andere "la salida".
  de: Das Deutsche fragt nach «wie viel Uhr», ähnlich wie das Türkische. Die romanischen Sprachen fragen nach der "Stunde".
  fr: Der Check-out ist einfach der «départ», die Abreise. In der Antwort hörst du vielleicht "libérer la chambre", das Zimmer frei machen.
  it: «A» entspricht hier unserem "um". Wie die meisten Nomen aus dem Englischen ist «check-out» männlich.
  pt: «Horas» ist Plural, «é» aber Singular, weil sein Subjekt «o check-out» ist. Gepflegt beginnt die Frage mit "a que horas".
  ja: «何» steht anstelle der Zahl vor «時», Uhr. Mit «です» ist kein Wort für "um" nötig.
air-conditioning-broken:
  from: 831141
  labels: die | Klimaanlage | nicht | funktionieren
  keywords: Klima, kaputt, defekt, heiß, Kühlung, Reparatur
  glosses: fr:works = geht | work-not = wirken-nicht
  en: «Doesn't» trägt das "nicht" und das s der dritten Person. In den USA kürzt man «air conditioning» zu "AC", britisch zu "air con".
  tr: «Klima» ist das Gerät, unser Klima heißt "iklim". Das "nicht" ist «-mı-», mitten im Verb.
  es: Der Name bedeutet "aufbereitete Luft", mit dem Adjektiv hinten. Im Gespräch heißt es oft nur «el aire».
  de: Das Deutsche benennt die «-anlage» nach dem «Klima-», wie Türkisch und Französisch. In den übrigen Zeilen steckt das Wort für Luft.
  fr: «Marche» heißt bei Menschen "geht zu Fuß", bei Maschinen "funktioniert". Gesprochen schrumpft «climatisation» zu "la clim".
  it: «Aria» ist hier einfach die Luft, und «condizionata» ist passend weiblich. Das Gerät selbst heißt "condizionatore".
  pt: Mit Bindestrich meint «ar-condicionado» das Gerät. In Brasilien kürzt man oft zu "o ar", die Luft.
  ja: «エアコン» ist aus dem englischen "air conditioner" gekürzt. «効きません» heißt, dass sie nicht wirkt, wie bei einem Medikament.
key-that-works:
  from: 52c354
  labels: ich | brauchen | ein | Schlüssel | der | funktionieren
  keywords: Zimmerkarte, kaputt, ausgesperrt, Tür, Ersatzschlüssel, funktioniert
  en: «That works» folgt ohne Komma dem Nomen, das es beschreibt. «That» darf nicht fehlen, denn es ist das Subjekt von «works».
  tr: Die Endung «-an» ersetzt das Relativpronomen. Die Beschreibung steht vor dem Nomen, wie in "ein funktionierender Schlüssel".
  es: Nach «que» steht der Subjuntivo «funcione», nicht "funciona". Du meinst nämlich irgendeinen solchen Schlüssel und keinen bestimmten.
  de: «Der» zeigt Geschlecht und Fall und braucht ein Komma. Der Schlüssel «passt» hier, in der englischen und den romanischen Zeilen "funktioniert" er.
  fr: Das Relativpronomen ist «qui», wenn es Subjekt des nächsten Verbs ist, auch bei Dingen. Als Objekt hieße es "que".
  it: «Che» bindet die Beschreibung an Menschen wie an Dinge. «Funzioni» ist Konjunktiv, weil der Schlüssel nur gewünscht ist.
  pt: «Que» hängt die Beschreibung hinter das Nomen. Der Schlüssel ist noch nicht gefunden, darum wird "funciona" zum Konjunktiv «funcione».
  ja: Ein Relativpronomen gibt es nicht. Das Verb «使える», "ist benutzbar", steht einfach vor dem Nomen, das es beschreibt.
