how-are-you:
  from: c88ae3
  labels: hallo | wie | sein | Sie
  keywords: guten Tag, Begrüßung, wie geht's, Befinden, grüß Gott, servus
  glosses: you-are = Sie-sind
  en: Das ist mehr Gruß als Frage. Erwartet wird ein kurzes "fine, thanks", kein Bericht.
  tr: Die höfliche Endung «-sınız», "Sie sind", hängt direkt am "wie". Zu Freunden sagst du "nasılsın".
  es: 'Das umgedrehte Fragezeichen eröffnet nur den Teil, der fragt. Für Freunde hängst du ein s an: "¿cómo estás?".'
  de: Subjekt ist ein leeres «es», die Person steht als «Ihnen» im Dativ. In allen anderen Zeilen ist sie selbst das Subjekt.
  fr: 'Auch hier steht "gehen", aber Subjekt ist die Person: "Wie gehen Sie?" «Bonjour» wird vor allem anderen erwartet, auch im Laden.'
  it: Fürs Befinden steht "stare", nicht "essere". «Salve» ist ein sicherer Gruß für alle, zu denen du nicht "ciao" sagen würdest.
  pt: Das Subjekt bleibt in dieser Frage vor dem Verb. Unter Freunden sagt man in Brasilien "oi, tudo bem?".
  ja: 'Das ist eine Ja-Nein-Frage: "Sind Sie wohlauf?" Man stellt sie jemandem, den man länger nicht gesehen hat, nicht jeden Tag.'
thanks:
  from: e778ee
  labels: danke
  keywords: vielen Dank, danke schön, bedanken, dankbar, Dank
  en: Ein Nomen im Plural, etwas lockerer als "thank you".
  tr: Ein Nomen mit der Pluralendung «-ler», wörtlich also mehrfacher Dank.
  es: Als Dank steht das Wort im Plural und lautet für Frauen und Männer gleich.
  de: «Danke» ist eine Verbform, kurz für "ich danke". Englisch, Türkisch, Spanisch und Italienisch nehmen ein Nomen im Plural.
  fr: Ursprünglich hieß das Wort "Gnade". Als Antwort auf ein Angebot kann es wie unser "danke" eine Ablehnung sein.
  it: 'Der Plural von "grazia", Gnade. Das ie am Ende ist kein langes i: Sprich das e eigens aus.'
  pt: Das Wort ist ein Partizip wie "verbunden" und richtet sich danach, wer spricht. Ein Mann sagt «obrigado», eine Frau "obrigada".
  ja: Es kommt von einem alten Wort für "selten". Gegenüber Fremden und Vorgesetzten ergänzt du "gozaimasu".
glad-to-meet:
  from: 6c2455
  labels: schön | kennenlernen | Sie
  keywords: angenehm, sehr erfreut, Vorstellung, kennenlernen, Begrüßung
  en: «Meet» gilt hier nur für das erste Mal. Beim Wiedersehen sagst du "nice to see you".
  tr: Ein langes Wort sagt "dass wir uns kennengelernt haben", und darüber bist du froh "geworden". Oft sagt man nur «memnun oldum».
  es: Eine Frau sagt "encantada". «-lo» ist das höfliche "Sie" für einen Mann, zu einer Frau sagst du "conocerla".
  de: Das Deutsche "lernt kennen", wo im Spanischen und Italienischen "kennen" genügt. Das «-zu-» sitzt dabei mitten im Verb.
  fr: «Vous» steht vor dem Infinitiv. Eine Frau schreibt "ravie", und in einem Wort heißt es "enchanté".
  it: «-la» ist das höfliche "Sie" für Männer und Frauen. Beim Händedruck sagt man oft nur «piacere».
  pt: Das Nomen «prazer», Vergnügen, steht oft allein. Förmlicher ist "prazer em conhecê-lo".
  ja: Erst kommt der Grund, dann das Gefühl. Eine erste Begegnung eröffnet man meist mit "hajimemashite".
good-morning:
  from: 1d9f47
  labels: gut | Morgen | alle
  keywords: hallo, Begrüßung, moin, allerseits, miteinander, Gruppe
  en: Das passt bis zum Mittag. Wen du grüßt, nennst du einfach nach einem Komma.
  tr: «Günaydın» verbindet "Tag" und "hell". Die Gegrüßten kommen zuerst, mit der Dativendung «-e».
  es: Der Gruß steht im Plural, "gute Tage". «Días» ist trotz des a männlich, daher «buenos».
  de: Das Deutsche grüßt eine Gruppe mit «zusammen», die anderen Zeilen mit einem Wort für "alle". «Guten» ist ein Akkusativ, denn "ich wünsche" wird mitgedacht.
  fr: In Frankreich gibt es keinen eigenen Morgengruß, «bonjour» gilt bis zum Abend. Das s von «tous» wird hier gesprochen.
  it: «Buongiorno» ist "guten Tag" in einem Wort und gilt bis in den Nachmittag. Zu einer reinen Frauengruppe sagt man "a tutte".
  pt: «Bom dia» heißt wörtlich "guten Tag", gilt aber nur bis etwa Mittag. Danach sagt man "boa tarde".
  ja: «おはよう» kommt vom Wort für "früh" und wünscht gar nichts. Bei Familie und Freunden lässt du «ございます» weg.
good-evening:
  from: 76b88d
  labels: gut | Abend
  keywords: hallo, Begrüßung, abends, Gruß, Abendgruß
  en: Das ist eine eher förmliche Begrüßung. "Good night" sagt man beim Gehen oder vor dem Schlafen.
  tr: Türkische Wünsche stehen oft im Plural, hier mit «-lar». Dieser passt beim Kommen und beim Gehen.
  es: Nach Einbruch der Dunkelheit ist «buenas noches» Begrüßung und Abschied. Solange es hell ist, sagst du "buenas tardes".
  de: Das Deutsche trennt den «Abend» von der Nacht. Spanisch und Portugiesisch grüßen hier mit ihrem Wort für "Nacht".
  fr: «Bonsoir» sagt man vor allem beim Kommen. Beim Gehen wünschst du "bonne soirée", einen schönen Abend noch.
  it: «Buona-» ist weiblich, passend zu «-sera». In vielen Gegenden grüßt man schon am frühen Nachmittag so.
  pt: «Noite» ist Abend und Nacht. Mit denselben Worten grüßt du den Kellner und schickst ein Kind ins Bett.
  ja: 'Das ist ein unvollendeter Satz: "Was diesen Abend betrifft". Das letzte Zeichen ist die alte Themapartikel und wird darum "wa" gelesen.'
good-night:
  from: 94c216
  labels: gute Nacht | schlafen | gut
  keywords: Bett, Schlafenszeit, träum schön, süße Träume, schlafen gehen
  glosses: sleeps = Schlafe | that = dass | you-sleep = du-schläfst | en/sleep = schlaf | fr/dors = schlaf | it/dormi = schlaf | pt/durma = schlaf | ja/寝て = schlaf
  en: 'Unser "gut" hat hier zwei Formen: «good» beim Nomen und «well» beim Verb. «Good night» ist ein Abschied, keine Begrüßung.'
  tr: Beide Wünsche sind gleich gebaut, «iyi» plus ein Nomen im Plural. Im zweiten steht sogar der Schlaf in der Mehrzahl.
  es: «Que» mit dem Subjuntivo ergibt einen Wunsch, "ich hoffe" bleibt ungesagt. Ebenso üblich ist "que descanses", ruh dich aus.
  de: «Gute» und «gut» sind im Deutschen dasselbe Wort. Englisch und die romanischen Sprachen haben hier für Adjektiv und Adverb zwei verschiedene Wörter.
  fr: «Bonne nuit» sagt man vor allem zu jemandem, der ins Bett geht. Anders als "bonjour" schreibt man es getrennt.
  it: Familie und Freunde kürzen «buonanotte» oft zu "notte". Dazu kommt gern "sogni d'oro", goldene Träume.
  pt: «Boa noite» kann auch eine Begrüßung sein, erst «durma bem» zeigt, dass Schlafenszeit ist. Locker sagt man "dorme bem".
  ja: «おやすみ» fordert zum Ausruhen auf und erwähnt die Nacht nicht. «ゆっくり», "langsam", heißt hier lange und ungestört.
goodbye:
  from: d84412
  labels: auf Wiedersehen
  keywords: tschüss, Abschied, ciao, ade, verabschieden, bis bald
  glosses: tr/kalın = bleiben-Sie
  en: «Goodbye» ist ein abgeschliffenes "God be with you", Gott sei mit dir. Im Alltag schleift es sich weiter ab zu "bye".
  tr: 'Das sagt, wer geht: "Bleiben Sie angenehm." Wer bleibt, antwortet "güle güle".'
  es: Es kommt wie unser "ade" von "zu Gott", "a Dios". Leichter klingen "hasta luego" oder "chao".
  de: «Wiedersehen» ist gebaut wie der französische und der italienische Gruß. Englisch und Spanisch berufen sich dagegen auf Gott.
  fr: «Revoir» heißt "wiedersehen", genau wie bei uns. "Adieu" klingt meist nach einem Abschied für immer.
  it: In dem Wort stecken «a-» (auf), «-ri-» (wieder), «-veder-» (sehen) und «-ci» (uns).
  pt: Das kannst du auch sagen, wenn kein baldiges Treffen geplant ist. "Tchau" ist lockerer, "adeus" klingt in Brasilien endgültig.
  ja: Ursprünglich hieß es "wenn dem so ist". Es kann endgültig klingen, darum geht man im Büro mit "shitsurei shimasu".
see-you-tomorrow:
  from: a53995
  labels: sehen | bis | morgen
  keywords: tschüss, Abschied, bis dann, bis später, wir sehen uns
  glosses: you = dich | en/See = sehe
  en: Es sieht aus wie ein Befehl, ist aber "I'll see you tomorrow", ich sehe dich morgen, ohne den Anfang.
  tr: Das «-üş-» hinter «gör-», sehen, heißt "einander". «Görüşürüz» allein ist ein alltäglicher Abschiedsgruß.
  es: Wie bei "bis" ergibt eine Zeitangabe nach «hasta» einen Abschiedsgruß. Mit Artikel ist "la mañana" der Morgen.
  de: «Bis» und eine Zeitangabe genügen, wie im Spanischen und Portugiesischen. Englisch und Türkisch nehmen hier das Verb "sehen".
  fr: «À» nennt das nächste Treffen, wie in "à lundi", bis Montag, und "à bientôt", bis bald.
  it: «A» und eine Zeitangabe genügen. Mit Verb heißt es "ci vediamo domani", wir sehen uns morgen.
  pt: In «amanhã» steckt "manhã", der Morgen. Freunde kürzen den ganzen Gruß manchmal zu «até».
  ja: Das Japanische sagt "wieder morgen" und lässt das Treffen ungesagt. Ohne festen Tag sagst du "mata ne".
youre-welcome:
  from: 88fd19
  labels: gern geschehen
  keywords: bitte, bitte schön, keine Ursache, nichts zu danken, kein Problem, gerne
  glosses: you-are = Sie-sind | you = Sie | of-it = darum
  en: Das ist die Antwort auf einen Dank und hat mit Ankommen nichts zu tun. "Please" passt hier nicht, locker sagt man "no problem".
  tr: Wörtlich "ich bitte", ganz wie unser "bitte" nach einem Dank. Freunde sagen "bir şey değil", das ist nichts.
  es: Du sagst, der Dank sei "für nichts". In Kolumbien und Costa Rica hörst du oft "con gusto", mit Vergnügen.
  de: Im Deutschen ist der Gefallen «gern geschehen», ohne dass jemand genannt wird. Spanisch und Portugiesisch tun ihn als "nichts" ab.
  fr: Diese feste Wendung, "ich bitte Sie", ist die höfliche Antwort auf einen Dank. Vertrauter ist "de rien".
  it: «Prego» heißt wörtlich "ich bitte". Wie "bitte" bedeutet es auch "nur zu", "nach Ihnen" und "Sie wünschen?".
  pt: Der Gefallen wird als nichts abgetan. In Brasilien sagt man auch "imagina", etwa "wo denkst du hin".
  ja: Dahinter steckt ein bescheidenes "Was habe ich schon getan?". Viele sagen einfach "ie ie", nein, nein.
excuse-me:
  from: 596881
  labels: entschuldigen | mich
  keywords: Entschuldigung, Verzeihung, pardon, ansprechen, darf ich vorbei, sorry
  glosses: en/Excuse = entschuldigen-Sie | es/Disculpe = entschuldigen-Sie | fr/Excusez = entschuldigen-Sie | it/scusi = entschuldigen-Sie | ja/すみません = Entschuldigung
  en: Das sagst du, bevor du jemanden störst, danach heißt es "sorry". Das Verb endet auf ein stimmhaftes s, das Nomen auf ein scharfes.
  tr: 'Der Form nach ist es eine Aussage: "Sie verzeihen." Den Kellner ruft man mit "bakar mısınız?", würden Sie schauen?'
  es: 'Das Wort ist gebaut wie "ent-schuldigen": Darin steckt "culpa", Schuld. Willst du vorbei, sag "con permiso".'
  de: Die Aufforderung behält ihr «Sie», braucht aber kein "mich". Englisch, Französisch und Italienisch sagen hier "mich", aber kein "Sie".
  fr: Die Endung «-ez» macht es höflich, zu Freunden sagst du "excuse-moi". Lass ein "bonjour" folgen, bevor du etwas fragst.
  it: 'Bei der höflichen Befehlsform steht «mi» vorn. Bei Freunden rückt es ans Ende: "scusami".'
  pt: Du bittest um Erlaubnis, zu stören oder vorbeizugehen. Für etwas, das du getan hast, sagst du "desculpe".
  ja: Mit diesem einen Wort rufst du den Kellner, entschuldigst dich oder dankst für eine Mühe. Der Form nach ist es ein verneintes Verb.
fine-and-you:
  from: d6ee29
  labels: ich | sein | gut | und | du
  keywords: wie geht's, Antwort, alles klar, bestens, Befinden, prima
  glosses: go = gehe | ja/元気 = wohlauf
  en: «And you» gibt die ganze Frage zurück. In den USA sagen viele "I'm good" statt «fine».
  tr: «Ya» gibt eine Frage zurück. Das gewöhnliche "und", nämlich "ve", ginge hier nicht.
  es: Nimm «bien», denn "estoy bueno" kann heißen, dass du gut aussiehst. In Argentinien fragt man "¿y vos?" zurück.
  de: 'Weil es «mir» gut geht, steht auch die Rückfrage im Dativ: «dir». Im Englischen und in den romanischen Zeilen ist die Person das Subjekt.'
  fr: Wörtlich heißt es "ich gehe gut", ohne "es". "Tu" steht nicht allein, darum fragt man mit «toi».
  it: Fürs Befinden steht «sto», von "stare". Ohne Akzent heißt «e» "und", nicht "ist".
  pt: Gesprochen schrumpft «estou» zu "tô". Auf die Frage "tudo bem?" genügt als Antwort "tudo".
  ja: «そっち», "deine Seite", umgeht ein allzu direktes "du". Das offene Ende mit «は» gibt die Frage zurück.
sorry-late:
  from: 5b39f2
  labels: Entschuldigung | ich | sein | verspätet
  keywords: Verspätung, verspätet, tut mir leid, unpünktlich, Verzeihung
  glosses: tr/bakmayın = schauen-Sie-nicht | it/Scusi = verzeihen-Sie | pt/Desculpe = verzeihen-Sie | fr/Désolée = betrübt | es/tarde = spät | en/late = spät
  en: Das ist "I'm sorry that I'm late" ohne das erste "I'm" und ohne "that". Ein Wort für unser "zu" braucht «late» nicht.
  tr: Die Entschuldigung heißt "schauen Sie nicht auf den Fehler". Sich verspäten ist ein einziges Verb, hier in der Vergangenheit.
  es: Statt "zu spät sein" heißt es hier "spät ankommen". «Por» leitet ein, wofür du dich entschuldigst.
  de: Im Deutschen ist man schon nach zwei Minuten «zu spät». Das Englische sagt nur "spät", Französisch und Italienisch sagen "in Verspätung".
  fr: Ein Mensch ist «en retard», "tard" gilt für die späte Stunde. Ein Mann schreibt "désolé", was gleich klingt.
  it: Du bist "in Verspätung", genau wie ein Zug. Bei einer ganzen Gruppe wird «scusi» zu "scusate".
  pt: «Atrasada» ist mit "atrás", hinten, verwandt. Ein Mann sagt "atrasado".
  ja: Der Grund kommt zuerst, angebunden mit «-て», die Entschuldigung zuletzt. An dieselbe Stelle passt jedes andere Versäumnis.
welcome-home:
  from: 705781
  labels: willkommen | in | unser | Zuhause
  keywords: Haus, Gast, Gastgeber, Besuch, hereinspaziert, Wohnung
  glosses: 'at = bei | en/to = zu | es/a = zu | ja/へ = zu | tr/Evimize = Haus-unser-zu : Haus + unser + zu'
  en: So begrüßt man Gäste. Ohne «to our» gilt "welcome home" jemandem, der dort wohnt.
  tr: '«Evimize» reiht "Haus", "unser" und "zu" aneinander. Der Gast hat eine feste Antwort: "hoş bulduk", wir fanden es angenehm.'
  es: «Bienvenido» richtet sich nach dem Gast. Zu einer Frau sagst du "bienvenida", zu einer Gruppe "bienvenidos".
  de: 'Im Deutschen ist man an einem Ort willkommen, «bei uns». Englisch, Türkisch und Japanisch nennen die Richtung: "zu" unserem Haus.'
  fr: «Chez» heißt ganz allein "bei jemandem zu Hause". «Bienvenue» behält sein e am Ende, egal wer der Gast ist.
  it: In «a casa nostra» steht das Possessivpronomen hinten und ohne Artikel. Eine Frau begrüßt man mit "benvenuta".
  pt: Der Akzent auf «à» zeigt, dass Präposition und Artikel verschmolzen sind. Eine Frau ist "bem-vinda".
  ja: «我が» ist ein altes "unser", das in festen Wendungen weiterlebt. Als Partikel wird «へ» "e" gelesen, nicht "he".
nice-day:
  from: 0fc942
  labels: haben | ein | schön | Tag
  keywords: tschüss, Abschied, alles Gute, mach's gut, Wunsch
  glosses: that = dass | you-have = Sie-haben | en/Have = haben-Sie | pt/Tenha = haben-Sie
  en: Der Form nach ein Befehl, gemeint als Wunsch beim Abschied. Die übliche Antwort ist "you too", ebenso.
  tr: Du wünschst "gute Tage", im Plural. Dieselben Worte dienen auch als höfliche Begrüßung.
  es: «Que» mit dem Subjuntivo «tenga» ergibt einen Wunsch. "Bueno" verliert vor einem männlichen Nomen sein o.
  de: «Noch» meint den Rest des Tages und hat in keiner anderen Zeile ein eigenes Wort als Gegenstück. Der Akkusativ verrät ein ungesagtes "ich wünsche".
  fr: «Journée» ist der Tag als Zeit, die man verbringt. Darum ist das ein Abschied, "bonjour" dagegen eine Begrüßung.
  it: «Giornata» ist der ganze Tag, der vor einem liegt. Das sagst du beim Gehen, "buongiorno" beim Kommen.
  pt: «Tenha um» macht aus dem Morgengruß «bom dia» einen Wunsch zum Abschied.
  ja: Du bittest darum, einen guten Tag zu "verbringen". So sprechen Hotelpersonal und Ansager, und nach «を» darf man abbrechen.
long-time:
  from: ab8948
  labels: lang | Zeit | nicht | sehen
  keywords: ewig, lange her, Wiedersehen, alter Freund, Ewigkeit
  en: 'Diese feste Wendung bricht die üblichen Regeln: Sie hat kein Subjekt, und «no» steht vor einem Verb.'
  tr: «-eme-» heißt "nicht können" und deutet freundlich an, dass ihr euch beide treffen wolltet.
  es: Das Spanische sagt "so viel Zeit, ohne dich zu sehen". Nach «sin» steht das Verb im Infinitiv.
  de: Vom ganzen Satz bleibt nur das Partizip, ohne "wir haben uns". «Lange» genügt, wo etwa Englisch und Spanisch hier das Wort "Zeit" haben.
  fr: «Ça fait» misst die vergangene Zeit. Der Rest, "qu'on ne s'est pas vus", darf ungesagt bleiben.
  it: Das Verb steht im Präsens, wie üblich bei «da» (seit), wenn etwas bis jetzt andauert. «Ci» heißt "uns".
  pt: Als Frage heißen diese Wörter "wie lange?". Als Ausruf sind sie eine vollständige Begrüßung.
  ja: Ein Wort bedeutet "zum ersten Mal seit Langem". Die höfliche Form ist "ohisashiburi desu".
happy-birthday:
  from: 2ada25
  labels: glücklich | Geburtstag
  keywords: gratulieren, Glückwunsch, feiern, Party, Geburtstagskarte
  en: «Happy» beschreibt den Tag, den du wünschst. "Congratulations" ist zum Geburtstag unüblich.
  tr: «Kutlu olsun», er sei gesegnet, folgt auf den Anlass. Im Geburtstagslied heißt es "iyi ki doğdun", gut, dass du geboren bist.
  es: «Cumpleaños» ist der Tag, an dem man Jahre vollendet, und endet auch im Singular auf s. Freunde kürzen zu "cumple".
  de: Das Deutsche wünscht «alles Gute» zum Anlass. Englisch und die romanischen Sprachen setzen nur ein Adjektiv vor den Tag.
  fr: «Anniversaire» allein ist der Geburtstag. Das x von «joyeux» wird als stimmhaftes s hinübergezogen.
  it: «Compleanno» ist das Vollenden eines Jahres. Ebenso üblich ist "tanti auguri", viele gute Wünsche.
  pt: «Aniversário» ist in erster Linie der Geburtstag. Man sagt auch "parabéns", Glückwunsch.
  ja: Nenne den Anlass und gratuliere dann. Dasselbe «おめでとう» passt zu Hochzeiten und bestandenen Prüfungen.
thanks-for-help:
  from: 5bf570
  labels: danke | für | Ihre | Hilfe
  keywords: vielen Dank, dankbar, bedanken, Unterstützung, Gefallen, helfen
  glosses: your = Ihre | you = Ihnen | the = die | for-the = für-die | thank = danke | tr/teşekkür = Dank
  en: «Thank you» hat sein "ich" verloren und wirkt als Einheit. «For» nennt den Grund.
  tr: «İçin» heißt "für", folgt aber seinem Nomen. Der Satz läuft also von der Hilfe zum Dank.
  es: Wofür du dankst, steht mit «por», dem "für" des Grundes, nicht mit "para". «Su» ist das höfliche "Ihre".
  de: Die Höflichkeitsform «Ihre» stammt aus der dritten Person, wie im Spanischen und Italienischen. Das Englische hat nur ein "your" für alle.
  fr: Vor einem Nomen steht nach «merci» «pour» oder das etwas förmlichere "de". Vor einem Verb nimmst du "de".
  it: «Suo» heißt eigentlich "sein" oder "ihr" und dient als höfliches "Ihr". Die Großschreibung ist hier freigestellt.
  pt: «Pela» verschmilzt "por" und den Artikel "a". «Obrigada» sagt eine Frau, ein Mann sagt "obrigado".
  ja: Der Gefallen steht ohne Bindeglied direkt vor dem Dank. «お手伝い» ist Hilfe bei einer Arbeit, etwa beim Tragen oder Aufräumen.
greet-mother:
  from: 5be1b6
  labels: sagen | hallo | zu | deine | Mutter
  keywords: Grüße, grüßen, Mama, ausrichten, schöne Grüße, Mutti
  glosses: your = deine | pass = reiche | the = das | en/Say = sag | tr/söyle = sag | tr/selam = Gruß | ja/伝えて = übermittle
  en: 'Statt "grüßen" heißt es "hallo sagen": Du schickst deinen Gruß über dein Gegenüber. Mit "for me" machst du das deutlich.'
  tr: In «annene» heißt der eine Buchstabe «-n-» "deine", und das letzte e ist der Dativ.
  es: «-le» kündigt die Mutter an, bevor sie genannt wird. In Lateinamerika sagen auch Erwachsene «mamá», in Spanien "madre".
  de: Dem Deutschen genügt das Verb «grüß», wie dem Italienischen. In den übrigen Zeilen wird ein Gruß gesagt, gegeben, geschickt oder weitergereicht.
  fr: «Bonjour» wird zum Nomen, zu einer Sache, die dein Gegenüber für dich weiterreicht.
  it: «-mi» heißt hier "mir", wie in "grüß mir deine Mutter". Bei einem einzelnen Familienmitglied steht «tua» ohne Artikel.
  pt: In Brasilien schickt man "ein Hallo" oder oft "um beijo", einen Kuss. «Pra» ist die gesprochene Form von "para".
  ja: Das respektvolle «お母さん» versteht man als Mutter des Gegenübers. Du kannst auch nach «よろしく» aufhören.
must-go:
  from: 8f161a
  labels: ich | müssen | gehen | jetzt
  keywords: los, aufbrechen, weg, Eile, Abschied, losmüssen
  glosses: that = zu | there = dorthin
  en: «Have to» ist das alltägliche "müssen" und hat mit Besitz nichts zu tun. Gesprochen klingt es wie "häfta".
  tr: Das Türkische sagt "mein Gehen ist nötig". «-me-» bildet hier ein Nomen, auch wenn es wie die Verneinung aussieht.
  es: «Tengo que» heißt "ich muss". Das «-me» an «irme» macht aus "gehen" "weggehen".
  de: «Gehen» steht am Schluss, hinter «jetzt». Im Englischen und in den romanischen Sprachen bleiben beide Verben beisammen.
  fr: «Aller» steht selten ohne Ziel. Darum springt «y» ein, auch wenn du keinen bestimmten Ort meinst.
  it: «Ora» heißt "jetzt" und "Stunde". In Eile sagt man "devo scappare", ich muss fliehen.
  pt: «Tenho que» ist in Brasilien das übliche "ich muss". In Portugal und in förmlichen Texten steht eher "tenho de".
  ja: «-なきゃ» heißt eigentlich "wenn ich nicht". Der Rest, "geht es nicht", fällt in lockerer Rede weg.
take-care:
  from: edbb61
  labels: aufpassen | auf | dich
  keywords: mach's gut, Abschied, aufpassen, vorsichtig, bleib gesund, tschüss
  glosses: take = nimm | have = hab | look = schau | you = dir | en/of = von | en/yourself = dir-selbst | fr/de = von | it/di = von | it/te = dir | pt/cuida = pfleg | ja/つけて = hefte
  en: «Take care» allein ist ein leichtes "mach's gut". Mit «of yourself» zeigst du echte Sorge.
  tr: Wörtlich "schau gut auf dich". Das Verb «bak» heißt "anschauen" und "sich kümmern".
  es: Das Verb nimmt sein Objekt direkt, darum genügt ein Wort. "Cuidado", vom selben Stamm, heißt "Vorsicht".
  de: '«Auf» steht zweimal: einmal als Präposition vor «dich», einmal als abgetrennter Teil von "aufpassen". Dem Spanischen genügt ein Wort.'
  fr: Wörtlich "nimm Sorge von dir". Nach der Präposition steht die betonte Form «toi».
  it: Im Italienischen "hat" man Sorge, und «abbi» ist die unregelmäßige Befehlsform von "avere". Leichter klingt "stammi bene".
  pt: «Se» ist das "dich", das zu "você" gehört, und steht in Brasilien vorn. In Portugal sagt man "cuida-te".
  ja: Wörtlich soll man "den Geist an den Körper heften", also auf die Gesundheit achten. «気をつけて» allein heißt "sei vorsichtig".
may-come-in:
  from: 3467db
  labels: dürfen | ich | hereinkommen
  keywords: eintreten, reinkommen, klopfen, Tür, Erlaubnis, herein
  glosses: in = herein | pass = durchgehen | fr/entrer = eintreten | it/entrare = eintreten | pt/entrar = eintreten
  en: Wie wir sagt das Englische «come» und nicht "go", denn es nimmt die Sicht der Person im Raum ein.
  tr: Der Stamm «gir-» heißt schon "hineingehen". «-ebil-» deckt dürfen und können ab.
  es: An der Tür sagt man lieber «pasar» als "entrar". Die Antwort lautet "pase" oder "adelante".
  de: «Herein-» nimmt die Sicht dessen ein, der drinnen ist. Türkisch, Französisch und Italienisch sagen neutral "eintreten".
  fr: Die steigende Stimme macht die Frage, und das ist höflich genug. Förmlicher ist "puis-je entrer".
  it: «Entrare» braucht kein eigenes Wort für "herein". Beim Betreten einer Wohnung sagt man auch "permesso?", selbst wenn man eingeladen ist.
  pt: Die Antwort wiederholt meist das Verb, statt ja zu sagen. Du hörst also "pode", Sie können.
  ja: 'Um Erlaubnis fragt man so: "Ist es gut, auch wenn ich eintrete?" Beim Hineingehen sagst du "shitsurei shimasu".'
have-seat:
  from: 6c645a
  labels: bitte | sich setzen
  keywords: setzen, hinsetzen, Stuhl, Gast, sitzen, Sitzplatz
  glosses: en/have = haben-Sie | tr/oturun = setzen-Sie-sich | es/Tome = nehmen-Sie | fr/Asseyez = setzen-Sie | it/accomodi = machen-Sie-bequem
  en: «A seat» anzubieten klingt nach Einladung, "sit down" dagegen leicht nach Befehl.
  tr: «Buyurun» ist das "bitte" fürs Anbieten, "lütfen" das fürs Bitten. «-un» macht beide Aufforderungen höflich.
  es: Man "nimmt Sitz", ohne Artikel, wie in "Platz nehmen". Das ist etwas förmlicher als "siéntese".
  de: Man nimmt «Platz», ganz ähnlich wie im Spanischen. Mit demselben «bitte» bittet man um etwas und bietet etwas an. Türkisch und Italienisch trennen das.
  fr: Man setzt sich, reflexiv wie bei uns. «Je vous en prie» ist das "bitte" eines Gastgebers, der etwas anbietet.
  it: Du lädst den Gast ein, es sich bequem zu machen. An der Tür heißt «si accomodi» "kommen Sie herein".
  pt: «-se» heißt "sich". Im Alltag lässt man es in Brasilien oft weg und sagt "pode sentar", Sie können sich setzen.
  ja: Mit «どうぞ» bietest du etwas an, mit «ください» bittest du. «おかけ» ist ein respektvolles "setzen", für Stühle und nicht für den Boden.
good-trip:
  from: 385900
  labels: gut | Reise
  keywords: gute Fahrt, guten Flug, Urlaub, Abschied, komm gut an, verreisen
  glosses: have = hab | a = eine
  en: Das Englische leitet den Wunsch hier mit «have a» ein. "Good trip?" allein würde fragen, wie die Reise war.
  tr: Das Nomen wächst von «yol-» (Weg) über «yolcu-» (Reisender) zu «yolculuk-» (Reise) und tritt dann in den Plural.
  es: «Viaje» ist männlich wie fast alle Nomen auf «-aje». Darum wird "bueno" davor zu «buen» gekürzt.
  de: Adjektiv und Nomen genügen für den Wunsch, wie in den romanischen Sprachen. Die englische Zeile hat dazu ein Verb.
  fr: «Voyage» ist männlich, daher «bon». Zu jemandem am Steuer kannst du "bonne route" sagen, gute Fahrt.
  it: «Buon» und ein Nomen ergeben einen Wunsch für fast alles, etwa "buon lavoro" für jemanden, der an die Arbeit geht.
  pt: «Viagem» ist weiblich, anders als das spanische "viaje". Darum heißt es «boa».
  ja: «を» macht die Reise zum Objekt eines Verbs, das ungesagt bleibt. Freunde ergänzen oft "ki o tsukete", sei vorsichtig.
get-well:
  from: 4fd44a
  labels: werden | gesund | bald
  keywords: gute Besserung, krank, Genesung, erholen, Krankenhaus, Genesungswunsch
  glosses: get = werd | tr/iyileş = gesund-werd | ja/なって = werd | ja/よく = gut
  en: «Get» heißt hier "werden", und «well» ist ein Adjektiv mit der Bedeutung "gesund".
  tr: «-leş» hinter dem Wort für "gut" ergibt "gut werden". Die feste Wendung für alle Kranken ist "geçmiş olsun", möge es vorbei sein.
  es: 'Das Verb kommt von "mejor", besser. Man hört es auch als Wunsch: "que te mejores".'
  de: Das Deutsche ergänzt «wieder», weil du vorher ja gesund warst. Keine andere Zeile sagt das dazu.
  fr: Ein Verb heißt "gesund werden", und das soll "schnell" gehen, nicht "bald". Auf Karten steht "bon rétablissement".
  it: «Guarisci» ist die Befehlsform von "guarire", genesen. «Presto» heißt "bald" und "früh".
  pt: Das Verb kommt von "melhor", besser. Ebenso üblich ist das Nomen "melhoras", das unserem "gute Besserung" entspricht.
  ja: Die Reihenfolge lautet "schnell, gut, werden". Zu jemandem, den du weniger gut kennst, sagst du "odaiji ni", schonen Sie sich.
new-year:
  from: d77c15
  labels: froh | neu | Jahr
  keywords: Neujahr, Silvester, guten Rutsch, Jahreswechsel, Mitternacht, Januar
  en: Der Feiertag wird großgeschrieben. Der Tag heißt "New Year's", der Gruß hat aber kein s.
  tr: 'Das ist ein ganzer Satz: "Ihr neues Jahr sei gesegnet." Kurz heißt es "mutlu yıllar", glückliche Jahre.'
  es: Auf jeder Seite des Nomens steht ein Adjektiv. Vergiss die Tilde auf «año» nicht, denn ohne sie heißt das Wort "Anus".
  de: «Frohes» und «neues» stehen beide vor dem Nomen. Spanisch, Italienisch und Portugiesisch nehmen das Jahr in die Mitte.
  fr: Man wünscht einfach ein gutes Jahr, und das den ganzen Januar lang. Oft folgt "et bonne santé", und gute Gesundheit.
  it: Halte das Doppel-n von «anno» lang. Um Mitternacht hörst du meist das kürzere "buon anno".
  pt: Im Namen des Feiertags folgt «novo» dem Nomen. In Portugal hörst du oft "bom ano".
  ja: Das ist ein Glückwunsch und wird darum erst ab dem 1. Januar gesagt. Vorher sagst du "yoi otoshi o", ähnlich wie "guten Rutsch".
good-luck:
  from: c4d680
  labels: viel Glück | bei | die | Prüfung
  keywords: Klausur, Test, Daumen drücken, toi toi toi, viel Erfolg, Examen
  glosses: in-the = in-der
  en: Statt "viel Glück" heißt es wörtlich "gutes Glück". In den USA steht vor der Prüfung «on», in Großbritannien oft "in" oder "with".
  tr: Du wünschst reichlich Glück, und «şans» ist das französische "chance". Lehrkräfte sagen eher "başarılar", Erfolge.
  es: «En» deckt "in", "an" und "bei" ab. Freunde lassen «buena» oft weg und wünschen nur «suerte».
  de: Das Deutsche wünscht «viel» Glück, ähnlich wie das Türkische. Englisch, Spanisch, Französisch und Portugiesisch wünschen "gutes".
  fr: «Chance» heißt hier Glück. Zählt die Anstrengung mehr als das Glück, sagt man "bon courage".
  it: Ein direktes "buona fortuna" soll Unglück bringen, darum wünscht man etwas wie "Hals- und Beinbruch". Die Antwort ist "crepi", möge der Wolf verenden.
  pt: «Na» verschmilzt "em" und "a". Eine Prüfung in der Schule ist in Brasilien eine «prova», "exame" oft eine ärztliche Untersuchung.
  ja: Das Japanische lässt das Glück aus dem Spiel und spornt mit «頑張って» zur Anstrengung an.
very-kind:
  from: 028410
  labels: Sie | sein | sehr | freundlich
  keywords: nett, liebenswürdig, danke, großzügig, aufmerksam, Kompliment
  glosses: you-are = Sie-sind | ja/ね = nicht-wahr
  en: Das steht oft für "danke". «Kind» heißt "freundlich" und hat nichts mit Kindern zu tun, «you're» ist kurz für "you are".
  tr: Die Endung «-siniz» macht aus dem Adjektiv einen ganzen Satz. Sie gilt für Männer und Frauen.
  es: «Usted» nimmt dieselbe Verbform wie "er" und "sie". «Muy amable» allein ist eine übliche Art zu danken.
  de: Das höfliche «Sie» nimmt das Verb im Plural, auch für eine Person. Spanisch und Italienisch bleiben in der dritten Person Singular.
  fr: «Vous êtes» ist der Form nach Plural, aber «gentille» bleibt bei einer einzelnen Frau im Singular. Zu einem Mann sagt man "gentil".
  it: «Lei» heißt "sie" und ist zugleich das höfliche "Sie", auch für Männer. «Gentile» lautet für beide Geschlechter gleich.
  pt: «Gentil» gilt für beide Geschlechter. Bei einer älteren Frau ersetzt du «você» durch "a senhora".
  ja: Das respektvolle «お-» passt auch vor ein Adjektiv. Es zeigt, dass du nicht dich selbst beschreibst.
gift-for-you:
  from: ebd573
  labels: dieses | Geschenk | sein | für | dich
  keywords: Mitbringsel, schenken, Überraschung, Geburtstag, Souvenir, Präsent
  glosses: ja/これ = das
  en: Ein «gift» ist ein Geschenk und kein Gift, "present" geht genauso. «For» sagt, für wen es bestimmt ist.
  tr: «İçin» folgt der Person, und "sen" nimmt davor seine Genitivform «senin» an.
  es: Nach «para» wird "tú" zu «ti», ohne Akzent.
  de: «Geschenk» kommt von "schenken", wofür das Englische meist einfach "give" sagt. Dort heißt das Geschenk ausgerechnet "gift".
  fr: Nach «pour» steht die betonte Form «toi», nicht "tu" oder "te". «Ce» kann "dieses" oder "jenes" heißen.
  it: Nach «per» lautet das Pronomen «te», nicht "ti". Ein kleines Geschenk nennt man bescheiden "un pensiero", einen Gedanken.
  pt: «Você» ändert sich nach einer Präposition nicht. In Portugal heißt das Geschenk oft "uma prenda".
  ja: Du sagst "das ist ein Geschenk" und hältst es hin. Den Empfänger zu nennen, brächte nichts Neues.
write-to-me:
  from: b6301a
  labels: schreiben | mir | wenn | du | ankommen
  keywords: Nachricht, SMS, melden, Bescheid geben, Ankunft, angekommen
  glosses: me = mir | en/Write = schreib | tr/yaz = schreib | fr/Écris = schreib | pt/escreve = schreib
  en: Nach «when» steht das Präsens für die Zukunft. Britisch heißt es "write to me", für eine Handynachricht "text me".
  tr: Die Endung «-ınca» heißt "wenn" und zeigt weder Person noch Zeit. Die Aufforderung kommt zuletzt.
  es: Die Ankunft steht noch aus, darum folgt auf «cuando» der Subjuntivo «llegues».
  de: «Wenn» schickt das Verb ans Ende, und dort bleibt «an-» mit ihm verbunden. Keine andere Zeile setzt hier ein Komma.
  fr: Im Alltag steht das Präsens «arrives». Gepflegtes Französisch nimmt nach «quand» das Futur, "tu arriveras".
  it: «Scrivimi» gilt für Kurznachrichten wie für Briefe. Das einfache Präsens «arrivi» genügt für die Zukunft.
  pt: «Chegar» sieht aus wie ein Infinitiv, ist aber der Konjunktiv Futur. Den verlangt «quando» für Dinge, die noch kommen.
  ja: «-たら» heißt "sobald das geschehen ist". «連絡して» bittet um Nachricht auf irgendeinem Weg, meist per Handy.
to-your-health:
  from: bbfb9a
  labels: auf | Ihre | Gesundheit
  keywords: Prost, zum Wohl, anstoßen, Trinkspruch, Gesundheit, Toast
  glosses: your = Ihre | to-the = zu-der
  en: 'Vor «to» wird "I drink" mitgedacht: Ich trinke auf etwas. Das alltägliche Prost heißt "cheers".'
  tr: Unsere drei Wörter passen in eines, in umgekehrter Reihenfolge. Das k von "sağlık" wird vor der Endung zu ğ.
  es: «Salud» allein ist das übliche Prost. Wie "Gesundheit" sagt man es auch, wenn jemand niest.
  de: Im Deutschen trinkt man aufs «Wohl» und hebt sich die Gesundheit fürs Niesen auf. In den anderen Zeilen trinkt man auf die Gesundheit.
  fr: Kurz heißt es «santé» oder "à la vôtre", auf die Ihre. Schau dem anderen beim Anstoßen in die Augen.
  it: In «alla» steckt der Artikel, der meist vor einem Possessivpronomen steht. Unter Freunden sagt man "cin cin".
  pt: Der Akzent in «saúde» trennt die Vokale, so entstehen drei Silben. Dieses Wort allein ist das alltägliche Prost.
  ja: Ein Trinkspruch endet auf «乾杯», geschrieben "den Becher trocknen". Das respektvolle «ご-» zeigt, dass es um die Gesundheit anderer geht.
congrats-wedding:
  from: 455698
  labels: Glückwunsch | zu | Ihre | Hochzeit
  keywords: gratulieren, Heirat, heiraten, Brautpaar, Ehe, Trauung
  glosses: your = Ihre | the = die | for-the = für-die | es/Felicidades = Glückwünsche
  en: «Congratulations» steht als Glückwunsch immer im Plural, und vor dem Anlass kommt «on». Freunde kürzen zu "congrats".
  tr: Die Ehe selbst ist hier das Objekt von "beglückwünschen". Gäste ergänzen oft "mutluluklar", den Plural von "Glück".
  es: Du wünschst Glück im Plural. In weiten Teilen Südamerikas sagt man "felicitaciones", in Spanien "enhorabuena".
  de: Das Deutsche trennt «Hochzeit» und Ehe. Französisch, Italienisch und Portugiesisch nehmen hier ein Wort, das beides meint.
  fr: «Mariage» ist die Hochzeit und die Ehe. «Votre» passt zu einer Person wie zum Paar.
  it: «Auguri» sind gute Wünsche für das, was kommt. Sprichst du beide an, wird «Suo» zu "vostro".
  pt: «Parabéns» ist aus "para bem", zum Guten, entstanden. «Pelo» ist "por", verschmolzen mit dem Artikel "o".
  ja: Das ehrende «ご-» übernimmt die Rolle von "Ihre". Es steht meist vor Wörtern chinesischer Herkunft, einheimische bekommen meist "o".
yes-please:
  from: c24ece
  labels: ja | bitte
  keywords: gern, gerne, annehmen, zustimmen, einverstanden, Angebot
  en: «Please» nimmt ein Angebot an und äußert auch eine Bitte. Ein bloßes «yes» kann schroff klingen.
  tr: «Lütfen» kommt von "lütuf", Gunst. Essen oder Tee nimmt man oft mit "alırım" an, ich nehme etwas.
  es: «Sí» braucht seinen Akzent, denn ohne ihn heißt "si" "falls".
  de: Im Deutschen nimmt «bitte» ein Angebot an, "danke" lehnt es oft ab. Die italienische Zeile sagt zum Annehmen dagegen "ja, danke".
  fr: «S'il vous plaît» ist ein ganzer Nebensatz, zu Freunden sagst du "s'il te plaît". Annehmen kannst du auch mit "volontiers", gern.
  it: Ein Angebot nimmt man mit «grazie» an, danke. "Per favore" steht vor allem, wenn du selbst um etwas bittest.
  pt: In Brasilien wiederholt man oft das Verb, statt «sim» zu sagen. Auf "quer?", möchten Sie, antwortet man "quero".
  ja: «お願いします» ist ein bescheidenes Verb, "ich äußere eine Bitte". Anders als "kudasai" ist es allein schon eine ganze Antwort.
no-thank-you:
  from: f7594b
  labels: nein | danke
  keywords: ablehnen, kein Interesse, lieber nicht, Angebot, verzichten
  glosses: thank = danke | you = Ihnen | tr/teşekkür = Dank
  en: Der Dank gilt dem Angebot, das du ablehnst. "No, thanks" ist lockerer.
  tr: «Hayır» kann schroff klingen. Darum lehnt man oft nur mit «teşekkür ederim» ab und legt die Hand auf die Brust.
  es: «No» heißt "nein" und "nicht". Auf ein Angebot gilt «gracias» allein oft als Ablehnung, wie bei uns.
  de: Das Deutsche hat «nein», "nicht" und "kein". Spanisch und Portugiesisch kommen für "nein" und "nicht" mit einem Wort aus.
  fr: Auch «merci» allein, mit leichtem Kopfschütteln, lehnt ab. Willst du annehmen, sag unbedingt "oui".
  it: «Grazie» folgt auf ein Ja wie auf ein Nein, das erste Wort entscheidet. Ein Verb verneint man dagegen mit "non".
  pt: «Não» heißt "nein" und "nicht". Eine Frau sagt «obrigada», ein Mann "obrigado".
  ja: Du lehnst ab, indem du sagst, dass es so schon gut ist. «結構です» klingt bestimmt, "daijōbu desu" sanfter.
glad-you-came:
  from: 0dac05
  labels: ich | sein | froh | dass | du | kommen
  keywords: freuen, schön, willkommen, Gast, Besuch, Freude
  glosses: came = kamst | are = seist | es:have = habest | pt:have = habest | you-have = du-habest | es/venido = gekommen | fr/venu = gekommen | it/venuto = gekommen | pt/vindo = gekommen | fr/suis = bin
  en: '«That» verbindet das Gefühl mit seinem Grund, ohne Komma. Gesprochen fällt es oft weg: "I''m glad you came".'
  tr: 'Der Grund kommt zuerst, in einem Wort. «-diğ-» ersetzt "dass", indem es das Verb zum Nomen macht: "dein Gekommensein".'
  es: 'Wörtlich: "Mich freut, dass …" Nach diesem Ausdruck des Gefühls verlangt «que» den Subjuntivo «hayas».'
  de: «Dass» schickt «bist» ganz ans Ende. Das Verb bleibt im Indikativ, wo die vier romanischen Zeilen den Konjunktiv haben.
  fr: Nach einem Gefühl verlangt «que» den Subjonctif «sois». Eine Frau sagt "contente", und an einen weiblichen Gast schreibt man "venue".
  it: Auf «che» folgt hier der Konjunktiv «sia», der auch zu "ich" und "er" passt, darum bleibt «tu». Weiblich heißt es "contenta" und "venuta".
  pt: Nach einem Gefühl verlangt «que» den Konjunktiv «tenha». Locker sagt man "que bom que você veio", wie gut, dass du gekommen bist.
  ja: Der Grund kommt zuerst, das letzte «-て» verbindet ihn mit dem Gefühl. «-くれ-» zeigt, dass das Kommen mir zuliebe geschah.
