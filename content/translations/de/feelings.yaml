miss-you:
  from: 52fc0f
  labels: ich | vermissen | dich
  keywords: Sehnsucht, fehlen, du fehlst mir, Fernbeziehung, vermissen
  glosses: 'fr:are-lacking = fehlst | fr/Tu = du | it/manchi = du-fehlst : fehlen + du | pt/sua = dein'
  en: Wer die Abwesenheit spürt, ist das Subjekt, wie bei "vermissen". Dasselbe Verb «miss» heißt auch "verpassen".
  tr: Für ein Gefühl, das schon eingesetzt hat, nimmt das Türkische hier die Vergangenheit. Das «-m» am Ende heißt "ich".
  es: Das Objekt «te» steht vor dem Verb. In Spanien hörst du "te echo de menos".
  de: 'Das Deutsche kann beides: «Ich vermisse dich» ist gebaut wie im Englischen, "du fehlst mir" wie im Französischen und Italienischen.'
  fr: Wie in "du fehlst mir" ist die abwesende Person das Subjekt. "Je te manque" heißt also "du vermisst mich".
  it: Wie in "du fehlst mir" ist die abwesende Person das Subjekt. Die Endung von «manchi» heißt darum "du", nicht "ich".
  pt: Du spürst jemandes Fehlen. Die Bedeutung verteilt sich auf «sinto» und «falta», mit "dein" dazwischen.
  ja: Das Japanische sagt "will treffen" und überlässt beide Personen dem Zusammenhang.
love-you:
  from: 38884b
  labels: ich | lieben | dich
  keywords: Liebe, Liebeserklärung, lieb haben, verliebt, Valentinstag, Partner
  glosses: am-loving = liebe
  en: Dieselben drei Wörter sagt man zum Partner, zu den Eltern und zu engen Freunden. Mit demselben Verb liebt man auch Pizza.
  tr: «Seni», dich, kommt zuerst, "ich" zuletzt als Endung «-um». Die Liebe steht in der Verlaufsform auf «-iyor-».
  es: «Te amo» steht für tiefe Liebe. "Te quiero" ist leichter und passt auch zu Freunden, in Spanien sagen es meist auch Paare.
  de: Das Deutsche stuft zwischen «ich liebe dich» und "ich hab dich lieb" ab, ähnlich wie Spanisch und Italienisch. Das englische "I love you" deckt beides ab.
  fr: Das Objekt «t'» steht vor dem Verb. Ein zusätzliches "bien" schwächt den Satz zu "ich mag dich" ab.
  it: «Ti amo» ist romantisch. Zu Familie und Freunden sagt man "ti voglio bene", wörtlich "ich will dir Gutes", sinngemäß "ich hab dich lieb".
  pt: 'In Brasilien sagt man «te» auch zu Menschen, die man mit "você" anspricht. In Portugal steht es hinter dem Verb: "amo-te".'
  ja: Keine der beiden Personen wird genannt. Das Wort wiegt schwer und fällt selten, Paare sagen öfter "daisuki", sehr mögen.
very-happy:
  from: 784304
  labels: ich | sein | sehr | glücklich
  keywords: froh, Freude, freuen, zufrieden, fröhlich, Glück
  en: «Happy» reicht vom frohen Augenblick bis zum erfüllten Leben. Oft ist es schwächer als unser "glücklich".
  tr: Die Endung «-yum» hängt direkt am Adjektiv und sagt "ich bin", ohne eigenes Verb.
  es: «Estoy» nennt deine Stimmung in diesem Moment. "Soy muy feliz" sagt, dass du im Leben glücklich bist.
  de: «Glücklich» wiegt schwerer als das englische "happy", das oft nur "froh" heißt. Anders als im Französischen verrät es kein Geschlecht.
  fr: «Heureuse» zeigt, dass eine Frau spricht. Ein Mann sagt "heureux".
  it: '«Felice» gilt für Frauen und Männer. Statt «molto» geht auch eine Endung: "felicissima" oder, beim Mann, "felicissimo".'
  pt: «Estou» ist das "bin" für Stimmungen. In der brasilianischen Alltagssprache schrumpft es zu "tô".
  ja: «嬉しい» ist aufwallende Freude und braucht kein Verb. Für dauerhaftes Glück gibt es ein anderes Wort, "shiawase".
dont-worry:
  from: a0ad0b
  labels: nicht | sich sorgen
  keywords: keine Sorge, keine Angst, beruhigen, kein Problem, entspannen
  glosses: yourself = dich | do-not = tu-nicht | tr/Merak = Sorge | es/preocupes = sorge | fr/inquiète = sorge | pt/preocupe = sorge
  en: Ein verneinter Befehl beginnt mit «don't», dann folgt das bloße Verb. Ein "dich" braucht «worry» nicht.
  tr: «Merak» heißt "Sorge" und "Neugier". Das Hilfsverb «et-» macht daraus ein Verb, und «-me» verneint den Befehl.
  es: Ein verneinter Befehl steht im Subjuntivo, hier «preocupes». Ohne «te» hieße das Verb, jemand anderen zu beunruhigen.
  de: Im Deutschen macht man sich «Sorgen» und verneint das Nomen. Im Englischen und in den romanischen Sprachen steht hier ein eigenes Verb für "sich sorgen".
  fr: Unter Freunden fallen oft «ne» und «pas» beide weg. Der Rest, "t'inquiète", heißt trotzdem "keine Sorge".
  it: Die verneinte Du-Befehlsform besteht aus «non» und dem Infinitiv. "Non preoccuparti" ist ebenso gut.
  pt: «Se» ist das "dich", das zu "você" gehört. In Portugal sagt man unter Freunden "não te preocupes".
  ja: Die Endung «-ないで» bittet darum, etwas nicht zu tun. Mit "kudasai" wird es höflich.
why-sad:
  from: ef6b45
  labels: warum | sein | du | traurig
  keywords: wieso, unglücklich, bedrückt, was ist los, Kummer, niedergeschlagen
  glosses: are = bist
  en: Nach «why» tritt das Verb «are» vor sein Subjekt, genau wie im Deutschen.
  tr: «Neden» heißt wörtlich "wovon". Die Endung «-sün» macht aus dem Adjektiv "du bist traurig".
  es: '"Warum" besteht hier aus zwei Wörtern, mit Akzent. Zusammen und ohne Akzent heißt "porque" "weil".'
  de: Das Verb folgt hier direkt auf «warum». In der französischen und der portugiesischen Zeile bleibt das Subjekt vor dem Verb.
  fr: Unter Freunden bleibt nach «pourquoi» die Stellung des Aussagesatzes. Gepflegtes Französisch dreht sie um zu "es-tu".
  it: «Perché» heißt "warum" und "weil". Die Antwort kann also mit demselben Wort beginnen.
  pt: In Brasilien schreibt man «por que» in der Frage meist getrennt und "porque" in der Antwort zusammen.
  ja: «悲しい» heißt schon "ist traurig". Das «の» am Ende macht daraus eine sanfte Bitte um Erklärung.
afraid-of-dogs:
  from: 2ae56c
  labels: ich | sein | ängstlich | vor | Hunde
  keywords: Hund, fürchten, Furcht, Phobie, Tiere, ängstlich
  glosses: 'fear = Furcht | have = habe | the = die | of-the = von-den | en/of = von | pt/de = von | tr/korkarım = fürchte-ich : fürchten + gewöhnlich + ich'
  en: Statt "ich habe Angst" heißt es "ich bin ängstlich", «afraid». Der Plural ohne Artikel meint Hunde allgemein, "the dogs" wären bestimmte.
  tr: Man fürchtet sich "von" etwas, darum bekommen die Hunde «-den». Das «-ar-» im Verb zeigt eine dauerhafte Eigenschaft.
  es: Du hast Angst "zu" den Hunden, und «les» kündigt sie vorab an. Üblich ist auch "me dan miedo los perros".
  de: «Angst» hat man, wie in den romanischen Zeilen. Statt «vor» sagen Englisch, Französisch, Italienisch und Portugiesisch hier aber "von".
  fr: Angst hat man, wie bei uns. «Des» verschmilzt "de" und "les", denn auch Hunde im Allgemeinen brauchen einen Artikel.
  it: Man hat Angst vor "den Hunden", auch wenn alle gemeint sind. «Dei» ist "di", verschmolzen mit dem Artikel "i".
  pt: In Brasilien nennt der bloße Singular die ganze Tierart. In Portugal ist ein «cachorro» ein Welpe, Hunde heißen dort "cães".
  ja: Die Hunde sind das Subjekt, und sie sind zum Fürchten. «怖い» heißt "beängstigend" und auch "verängstigt".
proud-of-you:
  from: 355ba4
  labels: ich | sein | stolz | auf | dich
  keywords: Lob, gut gemacht, loben, Glückwunsch, Anerkennung
  glosses: 'en/of = von | en/you = dir | es/de = von | es/ti = dir | fr/de = von | fr/toi = dir | it/di = von | it/te = dir | pt/de = von | pt/você = dir | tr/Seninle = dir-mit : dir + mit'
  en: Stolz ist man nicht "auf", sondern «of», von. Das Nomen verlangt dagegen "in", wie in "take pride in".
  tr: Man empfindet Stolz "mit" jemandem, daher «-le». Das Verb «duy-» heißt auch "hören".
  es: Nach «de» wird "tú" zu «ti», ohne Akzent. Eine Frau sagt "orgullosa".
  de: Im Deutschen ist man stolz «auf» jemanden. Englisch und die romanischen Sprachen sagen "von", das Türkische "mit".
  fr: Das r von «fier» wird gesprochen, darum klingt das weibliche "fière" genauso. Nach «de» wird "tu" zu «toi».
  it: «Fiero» heißt hier einfach "stolz", und zwar «di», von jemandem. Eine Frau sagt "fiera".
  pt: Eine Frau sagt "orgulhosa". Für alle passt "tenho orgulho de você", wörtlich "ich habe Stolz von dir".
  ja: Du betrachtest die Person als deinen Stolz. Das klingt feierlich, im Alltag lobt man mit "yoku ganbatta ne", du hast dich angestrengt.
angry-with-me:
  from: c551cd
  labels: sein | du | wütend | auf | mich
  keywords: böse, wütend, verärgert, Streit, beleidigt, Ärger
  glosses: 'are = bist | Q-you = Q-du | en:me = mir | it:me = mir | at = auf | en/with = mit | it/con = mit | es/conmigo = mit-mir : mit + mir | pt/comigo = mit-mir : mit + mir'
  en: «With» nennt hier das Ziel des Ärgers, keinen Begleiter. In den USA sagt man oft "mad at me".
  tr: Wie in "bist du mir böse" steht der Dativ, darum wird "ben" zu «bana». «Kızgın» beschreibt auch glühendes Metall.
  es: '"Mit mir" ist im Spanischen ein einziges Wort, «conmigo». Einen Mann fragst du mit "enojado". In Spanien sagt man lieber "enfadada".'
  de: Das Deutsche nimmt mit «sauer» ein Geschmackswort und richtet den Ärger «auf» jemanden. Englisch, Spanisch, Italienisch und Portugiesisch sagen hier "mit".
  fr: Der Ärger richtet sich «contre», gegen. Mit "avec" klingt es, als wärt ihr zerstritten. Bei einem Mann schreibst du "fâché".
  it: «Arrabbiata» heißt auch die feurige Nudelsoße. Einen Mann fragst du mit "arrabbiato".
  pt: In Brasilien heißt «brava» meist "wütend" und keineswegs "brav". Ein Mann ist "bravo". In Portugal sagt man "zangada".
  ja: Sich ärgern ist ein Verb, und «-てる» sagt, dass der Ärger anhält. Die steigende Stimme macht die Frage.
too-tired:
  from: a0d9ff
  labels: ich | sein | zu (übermäßig) | müde | um zu | ausgehen
  keywords: erschöpft, schläfrig, zu Hause bleiben, kaputt, absagen, weggehen
  en: «Too» und «to» sagen ohne jede Verneinung, dass du nicht gehst. Betont klingen beide gleich, und beide entsprechen unserem "zu".
  tr: Das Türkische sagt "so müde, dass ich nicht ausgehen kann". Das "nicht können" ist das «-ama-» im ersten Wort.
  es: Vor «para» versteht man das bloße «muy» hier als "zu", anstelle des längeren "demasiado". Eine Frau sagt "cansada".
  de: Nach «zum» wird das Verb zum Nomen, «Ausgehen». Die romanischen Zeilen nehmen "für" mit dem bloßen Infinitiv.
  fr: «Trop» und «pour» nennen zusammen, was nicht geht, wie "zu …, um zu". Eine Frau schreibt "fatiguée".
  it: Das einfache Verb «uscire» heißt "ausgehen". Eine Frau sagt "stanca", «troppo» bleibt aber gleich.
  pt: «Demais», "zu sehr", steht hinter dem Adjektiv. Eine Frau sagt "cansada".
  ja: '«-すぎて» hängt "zu sehr" an das Verb "müde werden". Die Folge wird dann ausgesprochen: "ich kann nicht ausgehen".'
feel-lonely:
  from: ec5c84
  labels: manchmal | ich | sich fühlen | einsam
  keywords: allein, Einsamkeit, Heimweh, isoliert, verlassen
  glosses: at = zu | at-the = zu-den | en/feel = fühle | fr/sens = fühle
  en: Wie wir trennt das Englische das Gefühl, «lonely», von der Tatsache, "alone". «Feel» braucht aber kein "mich".
  tr: «Yalnız» heißt "einsam", "allein" und auch "nur". «Kendimi» entspricht dem "mich" in "ich fühle mich" und kann im lockeren Gespräch fehlen.
  es: «Sola» heißt "allein", zusammen mit «me siento» (ich fühle mich) "einsam". Ein Mann sagt "solo".
  de: Steht «manchmal» vorn, muss das Verb folgen, und «ich» rückt dahinter. Im Englischen und Französischen bleibt das Subjekt vor dem Verb.
  fr: '"Sich fühlen" ist wie bei uns reflexiv. Ohne «me» heißt «sens» oft "riechen". Ein Mann schreibt "seul".'
  it: «Sento» allein heißt oft "ich höre". Mit «mi» sagt es, wie du dich fühlst. Ein Mann sagt "solo".
  pt: «Sozinha» ist "só", allein, mit einer Verkleinerungsendung. Ein Mann sagt "sozinho".
  ja: Statt "ich fühle mich einsam" heißt es hier "ich werde einsam". Das Zeichen «々» wiederholt das vorige und ergibt "Zeit-Zeit".
make-me-laugh:
  from: 6a6207
  labels: du | bringen (zu etwas) | mich | lachen
  keywords: lustig, witzig, Witz, Humor, komisch
  glosses: 'en/make = machst | fr/fais = machst | pt/faz = machst | es/haces = du-machst : machen + du | it/fai = du-machst : machen + du | ja/笑わせて = lachen-lassen : lachen + lassen | tr/güldürüyorsun = lachen-lässt-du : lachen + lassen + gerade + du'
  en: Das Englische sagt "du machst mich lachen". Nach «make» steht das zweite Verb ohne "to", anders als in "you want me to laugh".
  tr: 'Für "bringen" steht hier ein Suffix: «-dür-» an «gül-», lachen, ergibt "zum Lachen bringen".'
  es: «Me» ist die Person, die lacht, steht aber vor beiden Verben. «Reír» hat zwei Silben.
  de: Im Deutschen bringt man jemanden «zum Lachen», mit dem Verb als Nomen. Englisch und die romanischen Sprachen sagen wörtlich "lachen machen".
  fr: «Fais» und «rire» wirken wie ein einziges Verb, darum kann «me» nicht dazwischen stehen.
  it: «Fai» mit Infinitiv heißt etwas bewirken. Kühl gesagt, bedeutet der Satz auch "du bist lächerlich".
  pt: In Brasilien steht «me» vor «faz». In Portugal sagt man unter Freunden "fazes-me rir".
  ja: «-せて» heißt "lassen", und «くれる» stellt es als Gefallen für dich dar. Ohne «いつも», immer, kann der Satz sarkastisch klingen.
trust-you:
  from: 7d7544
  labels: ich | vertrauen | dir
  keywords: Vertrauen, glauben, sich verlassen, trauen, zuverlässig
  glosses: make = mache | fr/confiance = Vertrauen
  en: «Trust» nimmt die Person direkt, ohne Präposition. Es nennt einen Zustand, darum meidet man "I am trusting".
  tr: Wie im Deutschen steht die Person im Dativ, aus "sen" wird «sana». «Güven-» ist auch das Nomen "Vertrauen".
  es: Man vertraut "in" jemanden, und «en» darf nicht fehlen. «Confío» wird auf dem í betont.
  de: '"Vertrauen" verlangt den Dativ «dir», wie im Türkischen. Spanisch, Italienisch und Portugiesisch nehmen hier eine Präposition.'
  fr: Im Französischen "macht" man jemandem Vertrauen. Das Verb "confier" heißt eine Sache oder ein Geheimnis anvertrauen.
  it: «Mi» gehört zum Verb, wie in "ich verlasse mich", und heißt nicht, dass du dir selbst vertraust. Die Person folgt auf «di».
  pt: Das Verb verlangt «em», in. In Portugal sagt man unter Freunden "confio em ti".
  ja: Ein Verb deckt "glauben" und "vertrauen" ab. Das «よ» am Ende richtet die Zusicherung an das Gegenüber.
little-nervous:
  from: 174b7f
  labels: ich | sein | ein wenig | nervös
  keywords: aufgeregt, angespannt, Lampenfieber, gestresst, unruhig, bisschen
  en: «A little» wirkt als ein Adverb, wie "ein wenig". Mit "klein" hat es hier nichts zu tun.
  tr: «Gergin-» heißt "gespannt", wie ein Seil. Für angenehmes Kribbeln sagt man "heyecanlıyım", ich bin aufgeregt.
  es: Mit "soy" statt «estoy» wärst du ein nervöser Typ. Eine Frau sagt "nerviosa".
  de: «Etwas» heißt im Deutschen "irgendetwas" und "ein wenig" zugleich. Englisch und die romanischen Sprachen sagen hier in zwei Wörtern "ein wenig".
  fr: Lass «un» nicht weg, denn «peu» allein heißt "kaum". Eine Frau sagt "nerveuse".
  it: «Po'» ist ein gekürztes "poco". «Nervoso» kann auch "gereizt" heißen. Eine Frau sagt "nervosa".
  pt: In Brasilien kann «nervoso» nicht nur "nervös", sondern auch "wütend" heißen. Eine Frau sagt "nervosa".
  ja: Das Japanische nimmt ein Verb, gebildet aus «緊張», Anspannung. «-ています» zeigt, dass du gerade in diesem Zustand bist.
hate-waiting:
  from: d359e3
  labels: ich | hassen | warten
  keywords: ungeduldig, Schlange, anstehen, Verspätung, Wartezeit, Geduld
  glosses: waiting = Warten
  en: Mit der Endung «-ing» kann ein Verb zum Objekt werden, wie "das Warten". "I hate to wait" heißt fast dasselbe.
  tr: Man hasst "von" etwas, darum bekommt der Infinitiv «beklemek-» die Endung «-ten».
  es: Was du ungern tust, folgt im Infinitiv, ohne "es" und "zu". «Esperar» heißt auch "hoffen".
  de: «Es» hält dem Objekt den Platz frei, bis «zu warten» kommt. Keine andere Zeile hat so einen Platzhalter.
  fr: «Déteste» ist das alltägliche "hassen", milder als "verabscheuen". «Attendre» folgt ohne ein Wort für "zu".
  it: Der Infinitiv folgt direkt, ohne "es" und "zu". «Odio» ist auch das Nomen "Hass".
  pt: 'Das Verb heißt "odiar", bekommt aber ein e, wenn der Stamm betont ist: «odeio».'
  ja: «の» macht aus "warten" ein Nomen. «大嫌い» ist ein Adjektiv, das Warten ist also Subjekt und nicht Objekt.
fell-in-love:
  from: b1b97f
  labels: ich | fallen | verliebt | in | sie
  keywords: verlieben, Liebe, verknallt, Freundin, Schwarm, Romantik
  glosses: en:her = ihr | es:her = ihr | fr:her = ihr | it:her = ihr | into = zu | en/with = mit
  en: Die Liebe ist ein Ort, in den man fällt. «With» heißt "mit", sagt aber nicht, dass sie dasselbe fühlt.
  tr: Wörtlich "wird man jemandem verliebt", die Person steht also im Dativ. «Ona» hat kein Geschlecht und könnte ebenso "ihm" heißen.
  es: Wie bei uns genügt ein reflexives Verb, gebildet aus "amor". Wo wir "in" sagen, steht «de», von.
  de: «Ver-» und «mich» machen aus "lieben" den Beginn der Liebe. Englisch und Französisch nehmen dafür hier das Verb "fallen".
  fr: 'Im Französischen "fällt man verliebt": Auf «tombé» folgt das Adjektiv «amoureux». Eine Frau sagt "tombée amoureuse".'
  it: Ohne «mi» hieße es "ich bin in sie verliebt". Eine Frau sagt "innamorata".
  pt: Das Verb kommt von "paixão", Leidenschaft. In wen du dich verliebst, steht nach «por».
  ja: Im Alltag sagt man "ich begann, sie zu mögen". "Koi ni ochita", wörtlich "fiel in Liebe", gehört in Lieder und Romane.
not-your-fault:
  from: dffd0c
  labels: es | sein | nicht | deine | Schuld
  keywords: schuldig, Fehler, Vorwurf, nichts dafür können, trösten
  glosses: your = deine
  en: '«Not» folgt direkt auf das Verb "be", ganz ohne "do". Man kann auch anders kürzen: "it isn''t".'
  tr: '"Dein" steht hier doppelt, als «senin» und als Endung «-un». «Suç-» ist auch das Wort für Straftat.'
  es: «Culpa» ist die Schuld, "falta" dagegen ein Mangel oder ein Foul. In Spanien sagt man eher "no es culpa tuya".
  de: «Schuld» deckt Verschulden, Schuldgefühl und im Plural Geldschulden ab. Das englische "fault" meint davon nur das Verschulden.
  fr: Gesprochen schrumpft das zu "c'est pas ta faute". Viele sagen auch "de ta faute".
  it: In dieser festen Wendung folgt «tua» dem Nomen, und der sonst übliche Artikel fehlt.
  pt: «Sua» ist weiblich wie «culpa», egal mit wem du sprichst. Üblich ist auch "a culpa não é sua".
  ja: «せい» ist die Ursache von etwas Schlechtem. Für die Ursache von etwas Gutem gibt es "okage".
cannot-believe:
  from: 739215
  labels: ich | können | nicht | glauben | es
  keywords: unglaublich, unfassbar, Wahnsinn, Überraschung, schockiert, fassen
  glosses: manage = schaffe
  en: «Can't» ist kurz für "cannot". Der Ausruf passt zu guten wie zu schlechten Nachrichten.
  tr: Der eine Vokal «-a-» trägt das "können". Ohne ihn heißt "inanmıyorum" "ich glaube nicht".
  es: '«Lo» kann vor beiden Verben stehen oder sich ans zweite hängen: "no puedo creerlo".'
  de: «Kann» schickt «glauben» ans Ende, und "es nicht" steht in der Klammer dazwischen. Im Englischen kommt das "es" erst nach beiden Verben.
  fr: Das Französische sagt "ich schaffe es nicht, daran zu glauben". «Y» entspricht "daran" und steht vor «croire».
  it: «Ci» heißt hier nicht "uns", sondern "daran". Es vertritt "a" und die Neuigkeit, denn man glaubt "an" etwas.
  pt: In Brasilien ruft man einfach "ich glaube nicht", ohne "können" und ohne Objekt.
  ja: Die Teile reihen sich als «信じ-» (glauben), «-られ-» (können) und «-ない» (nicht). Oft drückt der Satz Empörung aus.
need-hug:
  from: 60aed5
  labels: ich | brauchen | eine | Umarmung
  keywords: umarmen, drücken, kuscheln, Trost, in den Arm nehmen
  glosses: 'have = habe | fr/besoin = Bedarf | it/bisogno = Bedarf | tr/ihtiyacım = Bedarf-mein : Bedarf + mein'
  en: «Hug» ist Nomen und Verb zugleich. Hier zeigt «a», dass das Nomen gemeint ist.
  tr: Das Türkische sagt "mein Bedarf an Umarmen existiert". Das ç von "ihtiyaç" wird vor der Endung zu c.
  es: In «abrazo» steckt "brazo", Arm, wie in "Umarmung". Mit «un abrazo» beenden Freunde auch eine Nachricht.
  de: In «Umarmung» steckt der Arm, wie im spanischen "abrazo". Die Endung «-ung» macht das Verb zum Nomen, das englische "hug" ist beides.
  fr: Im Französischen "hat man Bedarf" an etwas. Ein «câlin» ist eine innige Umarmung, keine zur Begrüßung.
  it: '«Bisogno» ist ein Nomen: Mit «ho» davor und «di» danach heißt es wörtlich "ich habe Bedarf von".'
  pt: Was du brauchst, steht nach «de». Als Adjektiv heißt «preciso» auch "präzise".
  ja: «ほしい» heißt nach dieser Verbform "ich möchte, dass du". «ハグ» ist vom englischen "hug" entlehnt.
all-will-be-fine:
  from: a602ee
  labels: alles | sein | gut (in Ordnung)
  keywords: in Ordnung, trösten, Trost, beruhigen, klappen, Mut machen
  glosses: will = wird | tr/Her = jede
  en: «Will» heißt hier nicht "will", sondern "wird" und bildet die Zukunft. Als Trost bedeutet «fine» "in Ordnung", nicht "fein".
  tr: Die Zukunft ist die Endung «-acak» an «ol-», sein oder werden. «Her şey» schreibt man getrennt.
  es: «Va a», "geht zu", bildet die Zukunft. In Spanien sagt man lieber "todo irá bien", alles wird gut gehen.
  de: «Wird» weist als Vollverb schon in die Zukunft, ein Futur ist unnötig. Türkisch, Englisch und die romanischen Sprachen nehmen hier eine Zukunftsform.
  fr: Im Französischen "geht" alles gut. «Ira» ist das Futur von "aller", auch wenn man es ihm nicht ansieht.
  it: Das Verb kommt zuerst, sein Subjekt «tutto» danach. Wie in "es wird alles gut gehen" steht das Verb "gehen".
  pt: «Ficar» heißt in einen Zustand kommen, und «vai» setzt es in die Zukunft. Das Subjekt «tudo» folgt auf beide.
  ja: Das Japanische hat kein Futur, darum sagt das einfache «いく», gehen, die Zukunft voraus. «よ» bekräftigt es.
thinking-of-you:
  from: c49f20
  labels: ich | denken | an | dich
  keywords: Gedanken, in Gedanken, Mitgefühl, Anteilnahme, denken
  glosses: en/of = von | en/you = dir
  en: Mit «of» ist das eine feste Wendung für Zuneigung oder Mitgefühl. "About" klingt nach längerem Nachdenken.
  tr: Im Türkischen "denkt man jemanden". «Seni» ist ein direktes Objekt, ohne ein Wort für "an".
  es: Man denkt "in" jemanden. "Pensar de" heißt etwas von jemandem halten.
  de: Im Deutschen denkt man «an» jemanden, im Englischen wörtlich "von", im Spanischen "in". Uns genügt das Präsens, wo diese beiden Zeilen eine Verlaufsform haben.
  fr: Bei diesem Verb bleibt die Person dahinter, als «à toi». Sie kann nicht als "te" nach vorn rücken.
  it: Im Italienischen kann man direkt "jemanden denken", mit «ti». "Sto pensando a te" betont die Person stärker.
  pt: 'Man denkt "in" jemanden. In Portugal wird die Verlaufsform anders gebildet: "estou a pensar em ti".'
  ja: Man denkt "die Dinge von" jemandem. «のこと» folgt oft einer Person, der Gedanken oder Gefühle gelten.
movie-made-cry:
  from: 31e04e
  labels: der | Film | bringen (zu etwas) | mich | weinen
  keywords: Tränen, traurig, rührend, Kino, heulen, bewegend
  glosses: 'en:made = machte | es:made = machte | pt:made = machte | that = jener | cry-was-made = weinen-musste | tr/ağlattı = weinen-ließ : weinen + lassen + Vergangenheit'
  en: 'Der Film "machte mich weinen": Nur «made» zeigt die Vergangenheit, «cry» bleibt in der Grundform. Britisch heißt es meist "film".'
  tr: Ein einziger Buchstabe, «-t-», macht aus «ağla-», weinen, "zum Weinen bringen". Das «-tı» danach ist die Vergangenheit.
  es: «Hizo» ist die unregelmäßige Vergangenheit von "hacer", machen. Unter Freunden wird «película» oft zu "peli".
  de: Im Deutschen bringt man jemanden «zum Weinen», mit dem Verb als Nomen. Dem Türkischen genügt dafür hier ein einziger Buchstabe im Verb.
  fr: Vor einem Infinitiv wird «fait» nie angeglichen, eine Frau schreibt es also genauso.
  it: Drei Verben stehen hintereinander, und «mi» geht allen voran. «Ha fatto» ist die Vergangenheit des Alltags.
  pt: «Fez» heißt "er machte" und ist nur einen Vokal von "fiz", ich machte, entfernt. In Portugal heißt es "fez-me chorar".
  ja: 'Das Japanische macht ungern eine Sache zum Verursacher. Darum steht hier das Passiv: "Ich wurde von dem Film zum Weinen gebracht."'
kids-bored:
  from: ab8875
  labels: die | Kinder | sein | gelangweilt
  keywords: Langeweile, langweilen, Kind, nichts zu tun, fad, quengeln
  en: «Bored» ist, wie sie sich fühlen. "Boring" hieße, dass die Kinder selbst langweilig sind.
  tr: «Sıkıldı» heißt wörtlich "wurde gedrückt". Das Verb darf im Singular bleiben, weil «-lar» den Plural schon zeigt.
  es: 'Das Verb entscheidet: Mit «están» sind sie gelangweilt, mit "son" sind sie langweilig.'
  de: Der Satz hat gar kein Subjekt, nur den Dativ «den Kindern». In allen anderen Zeilen sind die Kinder das Subjekt.
  fr: Die Kinder "langweilen sich", genau wie bei uns. Die Pluralendung «-ent» ist stumm.
  it: «Si annoiano» ist reflexiv, genau wie "sie langweilen sich". Darin steckt "noia", die Langeweile.
  pt: «Crianças» ist weiblich, auch wenn es lauter Jungen sind. Darum sind auch «as» und «entediadas» weiblich.
  ja: «-たち» kennzeichnet eine Gruppe von Menschen. «退屈» ist die Langeweile, und «-してる» sagt, dass dieser Zustand gerade anhält.
changed-mind:
  from: 7f76b1
  labels: ich | ändern | meine | Meinung
  keywords: anders überlegt, umentscheiden, Entscheidung, umdenken, Sinneswandel
  glosses: my = meine | have = habe | en:changed = änderte | ja:changed = änderte-sich
  en: «Mind», eigentlich der Geist, meint hier Entschluss oder Meinung. Davor steht wie bei uns das Possessivpronomen, «my».
  tr: Das Nomen "fikir", Idee, verliert vor «-im-», mein, seinen zweiten Vokal. Das «-m» ganz am Ende heißt "ich".
  es: «Cambié de» mit bloßem Nomen heißt, dass du eins gegen ein anderes getauscht hast, darum fehlt "meine". Genauso wechselt man Züge und Stellen.
  de: Das Deutsche sagt wie das Englische «meine» dazu. In den romanischen Zeilen wechselt man einfach "Meinung" oder "Idee", ohne Besitzer.
  fr: Man wechselt "von Meinung", ohne Possessivpronomen. «Avis» ist die Meinung, ein Ratschlag heißt meist "conseil".
  it: Im Italienischen "wechselt man Idee", ohne Artikel und ohne Possessivpronomen.
  pt: Man wechselt "von Idee", so wie "mudar de casa" umziehen heißt. Ein "meine" steht in dieser Wendung nicht.
  ja: Nicht du änderst deinen Sinn, er ändert sich von selbst. «気», Sinn oder Stimmung, ist das Subjekt.
dont-want-talk:
  from: 419a4a
  labels: ich | nicht | wollen | reden
  keywords: sprechen, Gespräch, keine Lust, in Ruhe lassen, schweigen
  en: Verneint wird «want», nicht «talk», und dazwischen muss «to» stehen. Mit "about it" lehnst du nur ein Thema ab.
  tr: Die Reihenfolge lautet "reden, wollen, nicht, ich". Das Subjekt kommt also ganz zuletzt.
  es: Die Endung «-ar» kennzeichnet den Infinitiv, der wie bei uns direkt folgt. Das h von «hablar» ist stumm.
  de: Auf «will» folgt der Infinitiv ohne "zu", wo das Englische "to" braucht. Das englische "will" bildet dagegen meist die Zukunft.
  fr: «Ne» und «pas» umschließen nur «veux», der Infinitiv bleibt draußen. Sanfter ist "je n'ai pas envie de parler".
  it: «Non voglio» ist eine klare Absage. "Non mi va di parlare" sagt sanfter, dass dir nicht danach ist.
  pt: «Conversar» ist das Alltagsverb für "sich unterhalten" und klingt gar nicht nach Konversation. "Falar" heißt sprechen.
  ja: '"Wollen" ist hier eine Endung, "-tai". Sie wird zu «-たく-», damit «-ない» sie verneinen kann.'
you-scared-me:
  from: 2c6a32
  labels: du | erschrecken | mich
  keywords: Schreck, erschrocken, Angst, erschrecken, Überraschung
  glosses: have = hast | en:scared = erschrecktest | pt:scared = erschreckte
  en: '«Scared» ist hier eine vergangene Handlung, ein plötzlicher Schreck. In "I''m scared" nennt dasselbe Wort einen Zustand: Ich habe Angst.'
  tr: «Korkut-» ist «kork-», sich fürchten, mit einem Suffix fürs Bewirken. Der letzte Buchstabe, «-n», sagt, wer es war.
  es: Die Endung «-aste» enthält "du" und die Vergangenheit. In Spanien sagt man oft "me has asustado".
  de: Das Deutsche trennt «erschreckt» für den Verursacher von "erschrocken" für den Betroffenen. Das englische "scared" ist beides.
  fr: Im Alltag "macht" man jemandem Angst. Das einfache Verb "effrayer" ist eher Schriftsprache.
  it: Für den Schreck von eben steht das Perfekt mit «hai». Eine Frau, die erschreckt wurde, kann auch "spaventata" sagen.
  pt: Das Verb kommt von "susto", Schreck. In Brasilien ruft man auch einfach "que susto!".
  ja: Das Japanische meldet deine eigene Reaktion, "ich bin erschrocken", und nennt keinen Schuldigen.
can-you-forgive:
  from: 71a5c5
  labels: können | du | verzeihen | mir
  keywords: Entschuldigung, vergeben, Verzeihung, entschuldigen, Versöhnung, tut mir leid
  glosses: Q-you = Q-du | can-you = kannst-du | en:me = mir | pt:me = mir
  en: «Can» fragt, ob die Person es übers Herz bringt. «Forgive» entspricht "vergeben" und wiegt viel schwerer als "excuse".
  tr: «Affed-» verbindet "af", Verzeihung, mit dem Hilfsverb "et", tun. Dessen t wird vor «-ebil-», können, zu d.
  es: «-me» wird mit dem Infinitiv zusammengeschrieben. Nach einem kleinen Ausrutscher genügt das kurze "¿me perdonas?".
  de: Im Deutschen verzeiht man jemandem, daher «mir». Das Türkische setzt die Person dagegen in den Akkusativ.
  fr: Nur die steigende Stimme zeigt die Frage. «Pardonner» ist echtes Verzeihen, viel stärker als ein beiläufiges "pardon".
  it: '"Perdonare" verliert vor «-mi» seinen letzten Vokal. Für Kleinigkeiten nimmt man "scusare".'
  pt: In Brasilien steht «me» frei zwischen den beiden Verben. «Perdoar» gilt für echte Verletzungen, "desculpar" für Kleinigkeiten.
  ja: 'Du fragst: "Tust du mir den Gefallen zu verzeihen?" «くれる» zeigt, dass der Gefallen dem gilt, der spricht.'
bad-mood:
  from: cbc225
  labels: er | sein | in | schlecht | Laune
  keywords: mürrisch, gereizt, Stimmung, grantig, schlecht gelaunt, launisch
  glosses: 'a = einer | tr/Morali = Stimmung-seine : Stimmung + seine'
  en: Wörtlich ist man «in» einer schlechten Laune, wie an einem Ort. Anders als bei uns steht dabei der Artikel «a».
  tr: Seine Stimmung ist "kaputt", mit demselben Wort wie bei Maschinen. Die Endung «-i» kann "seine" oder "ihre" heißen.
  es: «Humor» ist hier die Laune, nicht der Humor. "Malo" wird vor einem männlichen Nomen zu «mal» gekürzt.
  de: Im Deutschen «hat» man schlechte Laune. Im Englischen ist man "in" schlechter Laune, in den romanischen Zeilen "von" schlechter Laune.
  fr: «Humeur» ist die Laune, der Humor heißt "humour". Das Wort ist weiblich, darum auch «mauvaise», selbst bei einem Mann.
  it: Man ist "von" schlechter Laune. Nichts verrät hier das Geschlecht, denn «cattivo» richtet sich nach «umore».
  pt: «Mau» ist das Adjektiv "schlecht", "mal" das Adverb. In Brasilien klingen beide gleich, darum verschreiben sich selbst Einheimische.
  ja: 'Wörtlich: "Was ihn betrifft, ist die Laune schlecht." «は» nennt die Person, «が» die Seite an ihr, um die es geht.'
so-lucky:
  from: fabe0b
  labels: du | sein | so (sehr) | vom Glück begünstigt
  keywords: Glückspilz, Schwein gehabt, beneiden, neidisch, Dusel
  glosses: what = welch | fr:have = hast | pt:have = hast | so-much = so-viel | tr/Çok = sehr
  en: Für "Glück haben" steht hier "sein" mit dem Adjektiv «lucky». Ein betontes «so» klingt herzlicher als "very".
  tr: «Şans-», Glück, kommt vom französischen "chance". «-lı-» ergänzt "mit", «-sın» "du bist".
  es: 'Das Spanische ruft aus: "Welches Glück du hast!" Oft sagt man nur «qué suerte».'
  de: «Glück» meint im Deutschen den günstigen Zufall und das Glücklichsein. Englisch, Türkisch und Spanisch haben dafür zwei Wörter.
  fr: «Chance» heißt hier Glück, und davon hat man eine Menge. Das Adjektiv "chanceux" hört man eher in Québec.
  it: «Proprio», "wirklich", sorgt für den Nachdruck. «Fortunata» sagt man zu einer Frau, "fortunato" zu einem Mann.
  pt: Glück hat man, wie bei uns. Aus "so" wird darum «tanta», "so viel", passend zum weiblichen «sorte».
  ja: Das Glück ist das Subjekt, und es ist gut. Wer neidisch ist, seufzt vielleicht nur "ii nā".
regret-nothing:
  from: 9d3d82
  labels: ich | nicht | bereuen | etwas
  keywords: Reue, bedauern, bereuen, gelohnt, leidtun
  en: Standardenglisch verneint nur einmal, darum folgt auf «don't» «anything», irgendetwas. "I regret nothing" klingt dramatischer.
  tr: «Pişman» ist ein Adjektiv und wird darum mit «değil-» verneint, nicht mit einer Verbendung. Reuig ist man "von" etwas.
  es: «No» und «nada» heben sich nicht auf. Weil «nada» hinter dem Verb steht, sind hier beide nötig.
  de: «Nichts» enthält "nicht" und "etwas" und verneint den Satz allein. Die romanischen Sprachen brauchen hier zwei Verneinungswörter.
  fr: «Rien» ersetzt "pas", beide zusammen stehen hier nicht. Édith Piaf hat den Satz berühmt gemacht.
  it: Mit «mi pento» bereust du, was du getan hast, mit "rimpiango" trauerst du etwas nach. Zu «niente» kommt hier zusätzlich «non».
  pt: «Não» zieht «me» vor das Verb, auch in Portugal. Die zweite Verneinung, «nada», verstärkt die erste nur.
  ja: «何も» ist "was" plus "auch". Zusammen mit der Verneinung «-ません» heißt es "nichts".
music-calms:
  from: b1baf4
  labels: Musik | beruhigen | mich
  keywords: entspannen, Ruhe, Lieder, Stress, abschalten, Entspannung
  glosses: the = die
  en: «Calms» und «down» bilden ein Verb, ähnlich unseren trennbaren Verben. Ein Pronomen wie «me» muss dazwischen stehen.
  tr: 'Das Verb baut sich stufenweise auf: «sakin-» (ruhig), «-leş-» (werden) und «-tir-» (lassen).'
  es: Auch Musik im Allgemeinen bekommt den Artikel «la». «Calma» kommt ohne Vorsilbe und ohne Zusatz aus.
  de: Die Vorsilbe «be-» hilft, aus "ruhig" ein Verb für "ruhig machen" zu bilden. Das Türkische erreicht dasselbe mit zwei Suffixen.
  fr: In «apaise» steckt "paix", Frieden. Hier steht «la», obwohl Musik im Allgemeinen gemeint ist.
  it: Mit «la» kann Musik allgemein gemeint sein oder das Stück, das gerade läuft. «Musica» wird auf der ersten Silbe betont.
  pt: In Brasilien darf ein allgemeines Subjekt ohne Artikel stehen. «Música» ist auch das übliche Wort für ein Lied.
  ja: Die Musik ist hier nicht das Subjekt. Es heißt "wenn ich Musik höre, werde ich ruhig", mit «と» für eine Folge, die regelmäßig eintritt.
nobody-understands:
  from: 658452
  labels: niemand | nicht | verstehen | mich
  keywords: keiner, unverstanden, missverstanden, frustriert, allein, Verständnis
  en: «Nobody» trägt die ganze Verneinung, darum fehlt "doesn't". Es gilt als Singular, daher das «-s».
  tr: «Kimse» heißt eigentlich "irgendwer". Mit der Verneinung «-mı-» im Verb wird daraus "niemand".
  es: 'Vor dem Verb braucht «nadie» kein "no", am Ende aber schon: "no me entiende nadie".'
  de: «Niemand» verneint den Satz ganz allein. Türkisch, Französisch und Japanisch verneinen hier zusätzlich das Verb.
  fr: «Personne» heißt mit «ne» "niemand" und steht ohne "pas". Mit Artikel ist "une personne" eine Person.
  it: '«Nessuno» am Anfang genügt als Verneinung. Am Ende braucht es "non": "non mi capisce nessuno".'
  pt: «Ninguém» ist das Gegenstück zu "alguém", jemand. Steht es vorn, bekommt das Verb kein "não".
  ja: «誰も» heißt zusammen mit der Verneinung «-ない» "niemand". In «くれ-» klingt die Kränkung mit, dass dir keiner den Gefallen tut.
hope-she-comes:
  from: 314899
  labels: ich | hoffen | dass | sie | kommen
  keywords: hoffentlich, Hoffnung, wünschen, auftauchen, erscheinen
  en: Nach «hope» kann das Präsens in die Zukunft weisen. Das verbindende "that" fehlt meist, und ein Komma steht nicht.
  tr: «Umarım» eröffnet den Satz ähnlich wie "hoffentlich". «Gelir» hat keine Personalendung und passt zu er, sie und es.
  es: Nach einer Hoffnung steht der Subjuntivo, aus "viene" wird «venga». Ist unklar, wer gemeint ist, ergänze "ella".
  de: Das Deutsche darf "dass" weglassen und behält dann die Hauptsatzstellung, «sie kommt». Die romanischen Sprachen setzen hier ihr Bindewort.
  fr: Anders als Verben des Wünschens verlangt «espère» hier keinen Subjonctif. «Viendra» ist das einfache Futur.
  it: «Spero che» verlangt den Konjunktiv «venga». Die Form ist für ich, du, er und sie gleich, im Zweifel ergänzt du "lei".
  pt: «Espero» heißt auch "ich warte". «Venha» ist der Konjunktiv, die Form für Gewünschtes statt Gewusstes.
  ja: Ein Verb für "hoffen" fehlt in diesem Satz. Du sagst "wenn sie kommt, ist es gut", und «な» macht daraus einen Wunsch, halb zu dir selbst gesprochen.
so-sorry:
  from: e6fd85
  labels: ich | sein | so (sehr) | betrübt
  keywords: Entschuldigung, entschuldigen, Verzeihung, sorry, bedauern, leidtun
  glosses: tr/Çok = sehr | ja/ごめん = Verzeihung
  en: Man "ist" «sorry». Wie "es tut mir leid" dient das als Entschuldigung und als Mitgefühl bei schlechten Nachrichten.
  tr: «Üzgünüm» heißt wörtlich "ich bin traurig". Ausdrücklich um Verzeihung bittest du mit "özür dilerim".
  es: Das Spanische sagt "ich fühle es sehr". «Lo» steht für das Geschehene und gehört fest zur Wendung.
  de: Subjekt ist «es», das Geschehene, und du stehst als «mir» im Dativ. Von den anderen Zeilen ist die italienische ähnlich gebaut.
  fr: «Désolée» ist das alltägliche "tut mir leid" und klingt gar nicht desolat. Ein Mann schreibt "désolé", was gleich klingt.
  it: Das Geschehene "missfällt" dir. «Dispiace» drückt hier Bedauern oder Mitgefühl aus, keine Abneigung.
  pt: «Sinto muito», "ich fühle viel", steht für echtes Bedauern oder Beileid. Bei Kleinigkeiten genügt "desculpa".
  ja: «ごめん» ist eine Entschuldigung und kein Ausdruck von Mitgefühl. «ね» macht es weicher. Zu Fremden sagst du "sumimasen".
crying-because-happy:
  from: a1dbf5
  labels: ich (weinen) | weinen | weil | ich (glücklich) | sein | glücklich
  keywords: Tränen, Freudentränen, Freude, gerührt, Rührung, Grund
  glosses: you-see = nämlich | fr/suis = bin
  en: «Because» leitet den Grund ein. Anders als nach "weil" bleibt die Wortstellung des Hauptsatzes. Der Grund könnte auch vorn stehen.
  tr: 'Der Grund kommt zuerst, und «için» schließt ihn ab. Wörtlich: "Für mein Glücklichsein weine ich."'
  es: «Porque», weil, ist ein Wort ohne Akzent. Die Frage "warum" besteht aus zweien, "por qué".
  de: «Weil» schickt «bin» ans Ende des Nebensatzes. Englisch und die romanischen Sprachen behalten die Stellung des Hauptsatzes.
  fr: «Parce que» sind zwei Wörter, die wie eines wirken. Die Wortstellung ändert sich danach nicht. Ein Mann sagt "heureux".
  it: «Perché» heißt hier "weil", und dasselbe Wort fragt "warum". Jedes Verb zeigt das "ich" selbst an.
  pt: '«Porque» ist ein Wort, wenn es einen Grund nennt. Die Frage "warum" schreibt man in Brasilien getrennt: "por que".'
  ja: Der Grund kommt zuerst, mit «から», weil, an seinem Ende. Das «の» am Schluss bietet den Satz als Erklärung an.
