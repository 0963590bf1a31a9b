coffee-please:
  labels: ich | wollen | ein | Kaffee | bitte
  en: Das Englische mildert die Bitte mit «'d like», kurz für "would like" (möchte). "I want" (ich will) klingt schroff.
  tr: Das Verb folgt auf sein Objekt, und die Endung «-um» bedeutet "ich". «Bir» heißt sowohl "ein" als auch "eins".
  es: «Quisiera» ist eine abgemilderte Form von "wollen". Die Verbform ersetzt das Pronomen.
  de: Man bestellt mit «hätte gern», also mit "haben" statt "wollen". «Einen» kennzeichnet den Kaffee als Objekt.
  fr: Das Konditional «voudrais» macht den Satz höflich. Für "bitte" steht ein ganzer erstarrter Nebensatz.
  it: In «vorrei» stecken "ich", "würde" und "wollen". Wer «un caffè» bestellt, bekommt einen Espresso.
  pt: Die Vergangenheitsform «queria» mildert die Bitte. In Brasilien behält man das Pronomen «eu» oft bei.
  ja: Erst kommt die Sache, dann die Anzahl. «お願いします» steht zugleich für "ich hätte gern" und "bitte".
no-meat:
  labels: ich | nicht | essen | Fleisch
  en: Das Englische braucht das Hilfsverb "do" als Träger für "not" (nicht). Eine eigene Bedeutung hat es hier nicht.
  tr: In einem Wort stecken «ye-» (essen), «-mi-» (nicht), «-yor-» (Verlaufsform) und «-um» (ich).
  es: «No» steht direkt vor dem Verb, und die Endung «-o» bedeutet "ich".
  de: Das Deutsche verneint hier nicht das Verb, sondern mit «kein» das Substantiv.
  fr: «Ne» und «pas» umrahmen das Verb, beim Sprechen fällt «ne» oft weg. Nach einer Verneinung schrumpft "de la" zu «de».
  it: «Non» steht vor dem Verb, dessen Endung ein Pronomen überflüssig macht.
  pt: «Não» steht vor dem Verb. In Brasilien meint «carne» oft rotes Fleisch, daher nennt man Hähnchen besser extra.
  ja: Die Endung «-ません» ist ein höfliches "nicht". «は» grenzt das Fleisch von dem ab, was man sonst isst.
bring-check:
  labels: können | Sie | bringen | die | Rechnung
  en: Die Frage nach dem Können dient als Bitte. In den USA heißt die Rechnung «check», in Großbritannien "bill".
  tr: Das Suffix «-ebil-» heißt "können". Das p von "hesap" wird vor der Endung, die ein bestimmtes Objekt markiert, zu b.
  es: «Puede» ist die Form zum höflichen "usted" (Sie). «Cuenta» ist auch das Wort für ein Bankkonto.
  de: «Können» eröffnet die Frage und schickt «bringen» ganz ans Ende. Die Kurzfassung lautet "Zahlen, bitte".
  fr: Im Restaurant verlangt man «l'addition», das Zusammenzählen. Die Hotelrechnung heißt "la note".
  it: «Può» steht in der dritten Person und dient als höfliche Anrede. Die Rechnung kommt selten, bevor man darum bittet.
  pt: Die Wörter stehen wie im Aussagesatz, erst die Stimme macht daraus eine Frage. «A» ist der weibliche Artikel "die".
  ja: Man fragt, ob man um die Rechnung bitten kann. Vom Bringen ist keine Rede, und oft zahlt man an der Kasse am Ausgang.

where-station:
  labels: wo | sein | der | Bahnhof
  en: Das Fragewort steht am Anfang, und das Verb rückt vor sein Subjekt.
  tr: Das Türkische hat keinen bestimmten Artikel und braucht hier kein "ist". «Nerede» steht dort, wo die Antwort stünde.
  es: Für den Ort nimmt man «está», nicht "es". Geschriebene Fragen beginnen mit einem umgedrehten Fragezeichen.
  de: Die Wortstellung ist wie im Englischen. «Bahnhof» allein meint den für Züge und hat als männliches Substantiv den Artikel «der».
  fr: «Gare» ist ein Bahnhof. Eine französische "station" ist eine Haltestelle der Metro.
  it: Das Wort "dove" verliert vor «è» seinen letzten Vokal, und beide werden wie ein Wort gesprochen.
  pt: Für Orte, die sich nie von der Stelle bewegen, nimmt man «fica», wörtlich "bleibt".
  ja: Erst nennt man das Thema, dann fragt man danach. Das Japanische hat keine Artikel.
lost-passport:
  labels: ich | verlieren | ich | Pass
  en: Das Englische muss sagen, wessen Pass es ist, auch wenn das klar ist. «Lost» ist die unregelmäßige Vergangenheit von "lose" (verlieren).
  tr: Man selbst kommt zweimal vor, beide Male als Endung. «-um-» am Substantiv heißt "mein", «-m» am Verb "ich".
  es: Das betonte «-í» zeigt zugleich "ich" und die Vergangenheit an. "Se me perdió el pasaporte" klingt weniger nach eigener Schuld.
  de: Die gesprochene Vergangenheit hat zwei Teile. «Habe» steht an zweiter Stelle, und «verloren» wartet ganz am Ende.
  fr: «Ai perdu» steht für "verlor" und "habe verloren". «Mon» ist männlich wie der Pass, egal wem er gehört.
  it: Ist klar, wem etwas gehört, nimmt das Italienische einfach den Artikel «il» und lässt "mein" weg.
  pt: Die einfache Vergangenheit «perdi» passt auch für eben Geschehenes. In Portugal kommt ein Artikel dazu, "o meu passaporte".
  ja: Weder "ich" noch "mein" wird gesagt. Nennt man niemand anderen, geht es um den eigenen Verlust und den eigenen Pass.
want-ticket:
  labels: ich | wollen | kaufen | eine | Fahrkarte
  en: «To» verbindet nur die beiden Verben. Das eine Wort «ticket» passt für Zug, Flug, Vorstellung und Strafzettel.
  tr: Die Fahrkarte kommt zuerst, das Wollen zuletzt. «Almak» heißt sowohl "nehmen" als auch "kaufen".
  es: «Boleto» ist das übliche Wort in Mexiko. In weiten Teilen Südamerikas sagt man bei Reisen "pasaje", in Spanien "billete".
  de: «Möchte» schickt «kaufen» ans Ende. Eine «Fahrkarte» gibt es für Bahn und Bus, nicht für Flugzeug oder Museum.
  fr: Ein «billet» gibt es für Zug oder Flugzeug. Der kleine Fahrschein für Bus oder Metro ist "un ticket".
  it: Am Schalter ist «vorrei» freundlicher als das bloße "voglio" (ich will). Das zweite Verb folgt ohne Verbindungswort.
  pt: In Brasilien ist eine «passagem» für Reisen, ein "ingresso" für Veranstaltungen. In Portugal heißt beides "bilhete".
  ja: Das Wollen ist die Endung «-たい» am Stamm von "kaufen". Im Aussagesatz drückt sie den eigenen Wunsch aus.

call-tomorrow:
  labels: können | du | anrufen | ich | morgen
  en: «Could» am Anfang macht den Satz zur Frage. Es ist sanfter als "can", so wie "könntest" gegenüber "kannst".
  tr: Das Suffix «-abil-» heißt "können". Die Fragepartikel wird getrennt geschrieben und trägt die Endung für "du".
  es: Die Endung von «podrías» bedeutet "du", und «-me» hängt sich an den Infinitiv.
  de: Unter Freunden genügt eine einfache Frage als Bitte, und "anrufen" zerfällt in «rufst» und «an». Nach "könntest du" bleibt es ganz.
  fr: Ein Bindestrich verbindet das Verb mit dem nachgestellten Subjekt. «M'» steht vor dem Verb, zu dem es gehört.
  it: Der Infinitiv verliert sein letztes e und bekommt «-mi» angehängt. "Mi potresti chiamare" ist genauso gut.
  pt: Die Wortstellung ist die eines Aussagesatzes, nur die Stimme fragt. In Portugal sagt man "ligar-me".
  ja: Man fragt, ob man einen Anruf als Gefallen bekommen kann. «もらえる» macht klar, wer wen anruft.
work-from-home:
  labels: ich | arbeiten | von | Zuhause
  en: «Home» steht hier ohne Artikel und ohne "my" (mein). Das einfache Präsens zeigt, dass man gewöhnlich so arbeitet.
  tr: Die Endung «-den» heißt "von" und folgt ihrem Substantiv. Zwei Wörter fassen vier Begriffe, gegenüber dem Deutschen in umgekehrter Reihenfolge.
  es: Ohne Artikel meint «casa» das eigene Zuhause. «Trabajo» ist auch das Substantiv "Arbeit", heißt hier aber "ich arbeite".
  de: «Von» und «aus» umrahmen die feste Wendung «zu Hause». Viele sagen "ich arbeite im Homeoffice".
  fr: «Chez» heißt "bei jemandem zu Hause" und braucht daher eine Person nach sich. Die Arbeit im Homeoffice heißt "le télétravail".
  it: «Da casa» braucht keinen Artikel. Das Homeoffice nennt man in Italien auch "smart working", mit englischen Wörtern.
  pt: «Casa» ohne Artikel ist das eigene Zuhause, "da casa" hieße "vom Haus". In Brasilien sagt man auch "faço home office".
  ja: Man arbeitet zu Hause, nicht von dort aus, denn «で» markiert den Ort einer Handlung. «しています» zeigt eine andauernde Gewohnheit.
have-question:
  labels: ich | haben | eine | Frage
  en: Eine Frage hat man mit «have» und stellt sie mit "ask" (fragen). "Make" (machen) passt dafür nie.
  tr: Das Türkische hat kein Alltagsverb für "haben". Es sagt, dass "meine Frage" existiert, mit «-m» für "mein".
  es: Was man fragt, ist eine «pregunta». "Cuestión" ähnelt dem englischen "question", ist aber eine Angelegenheit oder ein Problem.
  de: Wort für Wort wie im Englischen. Vorsichtiger klingt es, wenn man «habe» durch den Konjunktiv "hätte" ersetzt.
  fr: «Question» schreibt sich wie im Englischen, aber das qu klingt wie k. Eine Frage stellen heißt "poser une question".
  it: «Domanda» ähnelt dem englischen "demand" (Forderung), ist aber eine ganz normale Frage. Es kann auch eine Bewerbung sein.
  pt: «Pergunta» ist jede Art von Frage. Ist etwas unklar, hat man in Brasilien oft "uma dúvida", einen Zweifel.
  ja: Die Frage ist das Subjekt, und sie existiert einfach. «質問» zeigt nicht, ob man eine oder mehrere hat.

miss-you:
  labels: ich | vermissen | du
  en: Wie bei "vermissen" ist das Subjekt, wer die Sehnsucht spürt, und die abwesende Person ist das Objekt.
  tr: Für ein Gefühl, das schon eingesetzt hat, nimmt das Türkische die Vergangenheit. Das «-m» am Ende heißt "ich".
  es: Das Objekt «te» steht vor dem Verb. In Spanien hört man "te echo de menos".
  de: Gebaut wie im Englischen. Ebenso üblich ist "du fehlst mir", das die Rollen tauscht wie das Französische.
  fr: Wie in "du fehlst mir" sind die Rollen vertauscht, die abwesende Person ist das Subjekt. "Je te manque" heißt "du vermisst mich".
  it: Wie in "du fehlst mir" ist die abwesende Person das Subjekt. Die Endung von «manchi» bedeutet also "du", nicht "ich".
  pt: Man spürt das Fehlen eines Menschen. Der Gedanke verteilt sich auf «sinto» und «falta», mit "dein" dazwischen.
  ja: Auf Japanisch sagt man "sehen wollen" und überlässt beide Personen dem Zusammenhang.
love-you:
  labels: ich | lieben | du
  en: Dieselben drei Wörter passen für Partner, Eltern und enge Freunde. Dasselbe Verb passt auch für Pizza.
  tr: «Seni» (dich) steht am Anfang, "ich" ganz am Schluss als Endung «-um». Die Liebe steht in der Verlaufsform mit «-iyor-».
  es: «Te amo» steht für tiefe Liebe. "Te quiero" ist leichter und passt auch für Freunde. In Spanien sagen es meist auch Paare.
  de: Das bleibt meist dem Partner oder der Partnerin vorbehalten. Familie und Freunde hören eher "ich hab dich lieb".
  fr: Das Objekt «t'» steht vor dem Verb. Ein angehängtes "bien" schwächt den Satz zu "ich mag dich" ab.
  it: «Ti amo» ist romantisch. Zu Familie und Freunden sagt man "ti voglio bene", wörtlich "ich will dir Gutes".
  pt: In Brasilien sagt man «te» auch zu Leuten, die man mit "você" anredet. In Portugal steht es hinter dem Verb, "amo-te".
  ja: Keine der beiden Personen wird genannt. Das Wort wiegt schwer und fällt selten. Paare sagen eher "daisuki" (sehr gernhaben).
very-happy:
  labels: ich | sein | sehr | glücklich
  en: «Happy» steht für einen frohen Moment ebenso wie für ein zufriedenes Leben.
  tr: Die Endung «-yum» hängt direkt am Adjektiv und bedeutet "ich bin", ganz ohne eigenes Verb.
  es: «Estoy» beschreibt die Stimmung im Moment. "Soy muy feliz" sagt, dass man im Leben glücklich ist.
  de: «Glücklich» meint ein tiefes Gefühl. Bei einer guten Nachricht sagt man eher "ich freue mich sehr".
  fr: «Heureuse» zeigt, dass eine Frau spricht. Ein Mann sagt "heureux".
  it: «Felice» ist für Frauen und Männer gleich. Eine Endung kann «molto» ersetzen, dann heißt es "felicissima" oder bei einem Mann "felicissimo".
  pt: «Estou» ist das "bin" für Stimmungen. Im brasilianischen Alltag schrumpft es zu "tô".
  ja: «嬉しい» ist ein Moment der Freude und braucht kein Verb. Für dauerhaftes Glück gibt es ein anderes Wort, "shiawase".

your-name:
  labels: was | sein | Sie | Name
  en: Das Englische fragt mit einem Substantiv, wörtlich "was ist Ihr Name?". Das Fragewort rückt an den Anfang.
  tr: Die Endung «-ınız» ist das höfliche "Ihr". Ein Wort für "ist" braucht es nicht.
  es: Das Spanische fragt, wie man sich nennt. Zu Kindern oder Gleichaltrigen sagt man "¿cómo te llamas?".
  de: Mit «heißen» hat das Deutsche ein eigenes Verb für "genannt werden". Das höfliche «Sie» schreibt man immer groß.
  fr: Das erste «vous» heißt "sich". Das zweite ist das Subjekt, das für die Frage hinter das Verb rückt.
  it: Die höfliche Anrede nutzt die dritte Person Singular. Der Satz kann also auch "wie heißt er?" oder "wie heißt sie?" bedeuten.
  pt: Das Portugiesische fragt mit "welcher" und setzt oft einen Artikel vor das Possessivpronomen.
  ja: Das respektvolle «お-» zeigt, dass es nicht um den eigenen Namen geht, daher entfällt "Ihr". «か» markiert die Frage.
speak-english:
  labels: Sie | sprechen | Englisch
  en: «Do» bedeutet hier nichts. Es steht nur vorn, um aus der Aussage eine Frage zu machen.
  tr: Auf Türkisch fragt man meist, ob jemand eine Sprache "weiß". «Musunuz» verbindet die Fragepartikel mit dem höflichen "Sie".
  es: Die Endung «-a» steht für das höfliche "Sie", daher kann "usted" wegfallen. Namen von Sprachen schreibt man klein.
  de: Für die Frage genügt es, das Verb nach vorn zu stellen. Ein Hilfsverb wie das englische "do" ist nicht nötig.
  fr: Verb und Subjekt tauschen die Plätze und bekommen einen Bindestrich. Im lockeren Gespräch hört man "vous parlez anglais ?".
  it: «Parla» ist die Form für Fremde, zu Freunden sagt man "parli". Nur die Stimme zeigt, dass es eine Frage ist.
  pt: Die Wörter stehen wie im Aussagesatz. «Você» heißt "du" oder "Sie", hat aber dieselbe Verbform wie "er".
  ja: «話せます» ist die Können-Form des Verbs, man fragt also nach der Fähigkeit. Die Endung «-語» kennzeichnet den Namen einer Sprache.
where-from:
  labels: wo | sein | Sie | aus
  en: «Where» rückt an den Anfang und lässt seine Präposition «from» allein am Ende zurück, ähnlich wie in "wo kommen Sie her?".
  tr: Ein Wort fragt alles, mit «nere-» (wo), «-li-» (aus) und «-siniz» (Sie). Eine Antwort ist "İzmirliyim", ich bin aus Izmir.
  es: Die Präposition muss vor «dónde» bleiben. Für die Herkunft nimmt man «es», nie "está".
  de: Das Deutsche fragt mit "kommen" statt "sein". «-her» ergänzt «wo-» um die Bewegung zum Sprecher hin.
  fr: Auch das Französische nimmt "kommen", und "de" schrumpft vor «où» zu «d'». Die Antwort beginnt mit "je viens de".
  it: Man ist "von" einem Ort, und die Antwort nennt meist eine Stadt, etwa "sono di Roma". «Lei» ist das höfliche "Sie".
  pt: «De onde» eröffnet die Frage als Paar, und in Brasilien bleibt das Subjekt vor dem Verb.
  ja: Man fragt, wo die Herkunft der Person liegt. «どちら», wörtlich "welche Richtung", ist ein höflicheres "doko" (wo).

headache:
  labels: ich | haben | Kopf | Schmerz
  en: Auch das Englische verbindet Körperteil und Schmerz zu einem Substantiv, setzt es aber mit «a» in die Einzahl.
  tr: Der Kopf ist das Subjekt. Man selbst erscheint nur in der Endung «-ım» (mein).
  es: Gebaut wie "mir tut der Kopf weh". «Me» sagt schon, wessen Kopf es ist, daher steht «la» und nicht "mein".
  de: «Kopf-» und «-schmerzen» bilden ein einziges Wort, das normalerweise im Plural steht.
  fr: Auf Französisch hat man "Schmerz am Kopf". Für andere Schmerzen tauscht man einfach den Körperteil aus.
  it: Der Schmerz kommt zuerst, und «di» ergänzt, wo er sitzt.
  pt: Mit «estou com», wörtlich "ich bin mit", nennt man in Brasilien üblicherweise ein Symptom.
  ja: «痛い» ist ein Adjektiv, das schon "ist schmerzhaft" bedeutet. «です» macht den Satz hier nur höflich.
need-doctor:
  labels: ich | brauchen | ein | Arzt
  en: Auf «need» folgt das Objekt direkt, ohne Präposition. «Doctor» steht für Arzt und Ärztin.
  tr: Auf Türkisch sagt man "mein Bedarf existiert". Was man braucht, bekommt die Endung «-a» (zu).
  es: «Médico» bezeichnet den Beruf. Als Anrede sagt man "doctor" oder "doctora".
  de: «Arzt» ist der Beruf, "Doktor" dagegen vor allem ein Titel. Die weibliche Form "Ärztin" bekommt Umlaut und Endung.
  fr: Auf Französisch hat man "Bedarf an" etwas. «Médecin» ist der Arzt, "médecine" die Medizin als Wissenschaft.
  it: «Bisogno» (Bedarf) ist ein Substantiv und stützt sich daher auf «ho» (ich habe). Man hört auch "mi serve un medico".
  pt: Vor einem Substantiv verlangt «preciso» ein «de». Vor einem Verb lässt man es in Brasilien weg.
  ja: Man sagt, dass man sich ärztlich untersuchen lassen möchte, mit «-たい» für den Wunsch. Das wörtliche "isha ga hitsuyō desu" klingt steifer.
not-feel-well:
  labels: ich | nicht | sich fühlen | wohl
  en: «Well» ist hier ein Adjektiv und heißt "gesund". «Feel» braucht kein "mich".
  tr: Wie im Deutschen fühlt man sich, daher «kendimi» (mich selbst). Das "nicht" ist das kleine «-mi-» mitten im Verb.
  es: «Me siento» kann "ich fühle mich" oder "ich setze mich" heißen. Neben «bien» geht es ums Befinden.
  de: Das Verb braucht «mich», und «nicht» folgt erst auf beide. "Mir geht es nicht gut" ist genauso üblich.
  fr: «Ne» und «pas» umschließen Pronomen und Verb. Ohne «me» heißt das Verb oft "riechen".
  it: Das «mi» darf nicht fehlen, denn "non sento bene" heißt "ich höre nicht gut".
  pt: In Brasilien nimmt man für das Befinden im Moment die Verlaufsform. In Portugal sagt man "não me sinto bem".
  ja: Das Befinden ist das Subjekt, und es ist nicht gut. Das Adjektiv "ii" (gut) wird vor «-ない» zu «よく-».

embarrassed:
  labels: ich | sein | verlegen
  en: «Embarrassed» ähnelt dem spanischen "embarazada", das aber "schwanger" heißt.
  tr: Ein einziges Verb in der Vergangenheit sagt, dass einen das Gefühl überkommen hat. Es ist für Frauen und Männer gleich.
  es: Nie "embarazada", denn das ähnelt zwar dem englischen "embarrassed" (verlegen), heißt aber "schwanger". Ein Mann sagt "avergonzado".
  de: Das Subjekt ist die Situation, nicht die Person. «Peinlich» ähnelt dem englischen "painful" (schmerzhaft), meint aber Scham.
  fr: «Gênée» ist das Alltagswort. Ein Mann schreibt "gêné", was genauso klingt.
  it: «Imbarazzata» heißt wirklich "verlegen", anders als das spanische "embarazada" (schwanger). Ein Mann sagt "imbarazzato".
  pt: Das Wort kommt von "vergonha" (Scham). "Embaraçado" ähnelt dem englischen "embarrassed", heißt in Brasilien aber oft "verheddert". Ein Mann sagt "envergonhado".
  ja: Ein Adjektiv steht sowohl für "verlegen" als auch für "peinlich". Dass man sich selbst meint, versteht sich.
this-is-poison:
  labels: nicht | anfassen | es | es | sein | Gift
  en: Selbst ein Befehl braucht "do" als Träger für "not". Gift heißt «poison», denn das englische "gift" ist ein Geschenk.
  tr: Der bloße Stamm «dokun-» ist der Befehl "fass an", und «-ma» macht daraus ein Verbot.
  es: «Veneno» ist jedes Gift, nicht nur das von Tieren wie beim englischen "venom". Nach «no» wird der Befehl "toca" zu «toques».
  de: «Gift» sieht aus wie das englische "gift", doch das bedeutet "Geschenk". Gift heißt auf Englisch "poison".
  fr: Das s in «poison» ist stimmhaft wie in "Rose". Mit scharfem s wird daraus "poisson", ein Fisch.
  it: Wer jemanden duzt, verbietet etwas mit «non» und dem Infinitiv. Das Objekt «-lo» hängt sich hinten an.
  pt: Man fasst "in" eine Sache, daher verschmelzen "em" und "isso" zu «nisso». In gepflegter Schriftsprache heißt es "não toque".
  ja: Die Endung «-ないで» bittet darum, etwas nicht zu tun, und «よ» gibt der Warnung Nachdruck. "Das" bleibt beide Male ungesagt.
water-is-hot:
  labels: das | Wasser | sein | heiß
  en: Das Gegenteil von «hot» ist "cold" (kalt), und das ähnelt gefährlich dem italienischen "caldo" (heiß).
  tr: Allein die Reihenfolge macht daraus einen Satz. Umgekehrt heißt "sıcak su" nur "heißes Wasser".
  es: «Agua» ist weiblich, hat aber den Artikel «el», weil es mit betontem a beginnt. Das spanische "caldo" ist eine Brühe.
  de: «Heiß» meint eine wirklich hohe Temperatur. Was auf Englisch als "hot water" aus dem Hahn kommt, ist meist "warmes Wasser".
  fr: «Chaude» heißt sowohl "warm" als auch "heiß". Am Wasserhahn steht C für heiß und F für kalt.
  it: «Calda» klingt wie das deutsche "kalt", heißt aber "heiß". Kaltes Wasser ist "acqua fredda".
  pt: «Está» sagt, wie das Wasser gerade ist. "É quente" beschriebe Wasser, das immer heiß ist, etwa in einer Thermalquelle.
  ja: Für erhitztes Wasser gibt es ein eigenes Wort, «お湯». Beim üblichen Wort "mizu" denkt man an kaltes.

how-are-you:
  labels: hallo | wie | sein | Sie
  en: Das ist eher ein Gruß als eine Frage. Erwartet wird ein kurzes "fine, thanks" (gut, danke).
  tr: Die höfliche Endung «-sınız» (Sie) hängt direkt an "wie". Zu Freunden sagt man "nasılsın".
  es: Das umgedrehte Fragezeichen eröffnet nur den fragenden Teil. Bei Freunden hängt man ein s an und sagt "¿cómo estás?".
  de: Das Deutsche fragt mit "gehen", und die Person steht im Dativ. Die Frage ist ernst gemeint, es kann also eine ehrliche Antwort kommen.
  fr: Das Französische fragt wörtlich "wie gehen Sie?". Ein «bonjour» wird vor allem anderen erwartet, auch im Geschäft.
  it: Für das Befinden nimmt man "stare", nicht "essere". «Salve» ist ein sicherer Gruß für alle, zu denen man nicht "ciao" sagen würde.
  pt: Das Subjekt bleibt in dieser Frage vor dem Verb. Unter Freunden sagt man in Brasilien "oi, tudo bem?".
  ja: Das ist eine Ja-Nein-Frage, "geht es Ihnen gut?". Man stellt sie nicht täglich, sondern wenn man jemanden länger nicht gesehen hat.
thanks:
  labels: danke
  en: Ein Substantiv im Plural, etwas lockerer als "thank you".
  tr: Ein Substantiv mit der Pluralendung «-ler». Auch das englische "thanks" ist ein Plural.
  es: Immer im Plural und immer gleich, egal wer spricht.
  de: Kurz für "ich danke". Als Antwort auf ein Angebot kann es "nein, danke" bedeuten.
  fr: Verwandt mit dem englischen "mercy" (Gnade). Als Antwort auf ein Angebot kann es "nein, danke" bedeuten.
  it: Der Plural von "grazia" (Gnade). Das e am Ende wird mitgesprochen, es ist kein langes i wie im deutschen "ie".
  pt: Das Wort beschreibt, wer spricht. Ein Mann sagt daher «obrigado», eine Frau "obrigada".
  ja: Es geht auf ein altes Wort für "selten" zurück. Bei Fremden und Höhergestellten hängt man "gozaimasu" an.
glad-to-meet:
  labels: ich | sein | erfreut | kennenlernen | Sie
  en: «Meet» passt hier nur beim ersten Mal. Trifft man die Person wieder, sagt man "glad to see you" (schön, Sie zu sehen).
  tr: Ein langes Wort sagt "dass wir uns kennengelernt haben", und darüber "wurde" man froh. «Memnun oldum» steht oft auch allein.
  es: Eine Frau sagt "encantada". «-lo» ist das höfliche "Sie" für einen Mann, zu einer Frau sagt man "conocerla".
  de: Für die erste Begegnung verbindet das Deutsche "kennen" und "lernen". Das «-zu-» des Infinitivs sitzt mitten im Verb.
  fr: «Vous» steht vor dem Infinitiv. Eine Frau schreibt "ravie", und die Kurzfassung in einem Wort ist "enchanté".
  it: «-la» ist das höfliche "Sie" für Männer wie Frauen. Eine Frau sagt "lieta", und ein einfaches "piacere" passt für alle.
  pt: Das Substantiv «prazer» (Vergnügen) ersetzt "ich freue mich" und steht oft allein. Förmlicher ist "prazer em conhecê-lo".
  ja: Erst kommt der Grund, dann das Gefühl. Eine erste Begegnung beginnt meist mit "hajimemashite".

find-restroom:
  labels: ich | suchen | die | Toilette
  en: «For» macht aus dem Schauen ein Suchen. In den USA meidet man hier das Wort "toilet", in Großbritannien ist es ganz normal.
  tr: Es gibt keinen Artikel, aber die Objektendung «-i» zeigt, dass eine bestimmte Toilette gemeint ist. Ohne sie ist jede recht.
  es: «Busco» braucht wie "suchen" keine Präposition. Es heißt «el baño» (das Bad), auch ohne Wanne. In Spanien sagt man auch "los aseos".
  de: Die «Toilette» beim Namen zu nennen ist völlig höflich. Wer nach dem "Badezimmer" fragt, klingt, als wolle er baden.
  fr: In Frankreich steht «les toilettes» im Plural, auch wenn es nur eine gibt.
  it: Auf «cerco» folgt das Objekt ohne Präposition. Das gn in «bagno» klingt wie in "Champagner".
  pt: «Procurando» heißt "suchend", anders als das englische "procure" (beschaffen). In Portugal fragt man nach der "casa de banho".
  ja: «トイレ» ist das verkürzte englische "toilet". Vornehmer ist "otearai", der Ort zum Händewaschen.
turn-left:
  labels: abbiegen | links | an | die | Ecke
  en: «Left» folgt direkt auf das Verb, ohne "nach". Erst kommt die Richtung, dann der Orientierungspunkt.
  tr: Man biegt von der Ecke («-den») nach links («-a») ab. Das Verb wartet bis zum Schluss.
  es: «Esquina» ist eine Außenecke, etwa an der Straße. Die Ecke in einem Zimmer heißt "rincón".
  de: Das Verb "abbiegen" teilt sich und nimmt Ort und Richtung zwischen seine beiden Hälften.
  fr: «À gauche» steht ohne Artikel. «Coin» ist eine Ecke und keine Münze wie das englische "coin".
  it: «Giri» ist die höfliche Aufforderung, zu Freunden sagt man "gira". «Angolo» heißt sowohl "Ecke" als auch "Winkel".
  pt: In zwei kleinen Wörtern steckt je ein Artikel. «À» ist "a" plus "a", und «na» ist "em" plus "a".
  ja: Bei einem Verb der Bewegung markiert «を» kein Objekt, sondern den Ort, den man passiert.
far-from-here:
  labels: sein | es | weit | von | hier
  en: «Far» steht vor allem in Fragen und Verneinungen. Ein Ja lautet oft "it's a long way" (es ist ein weiter Weg).
  tr: «-dan» heißt "von" und hängt an «bura-» (dieser Ort). Man fragt auch "buraya uzak mı?", wörtlich "ist es weit hierher?".
  es: Mit «queda», wörtlich "bleibt", sagt man oft, wo ein Ort liegt. "Está" geht auch.
  de: «Weit» ähnelt dem englischen "wide", misst hier aber die Entfernung. "Wide" heißt bei einer Straße "breit".
  fr: Sowohl "ce" als auch "de" verlieren vor einem Vokal ihr e, daher klingen fünf Wörter wie drei.
  it: Entfernung misst man mit «da», nicht mit "di". Bei einem weiblichen Ort wie "la stazione" (Bahnhof) fragt man mit "lontana".
  pt: In «daqui» sind "de" und "aqui" zu einem Wort verschmolzen. «Longe» heißt "weit", "lang" dagegen "longo".
  ja: «から» folgt auf den Ausgangspunkt, wörtlich also "hier von". «遠い» bedeutet schon "ist weit".

have-reservation:
  labels: ich | haben | eine | Reservierung
  en: «Reservation» passt für ein Zimmer, einen Tisch oder einen Flug. In Großbritannien hört man auch "a booking".
  tr: Statt "haben" sagt man "meine Reservierung existiert". Wem sie gehört, zeigt nur die Endung «-um».
  es: «Reservación» ist in Mexiko und Mittelamerika üblich. In Spanien und weiten Teilen Südamerikas sagt man "reserva".
  de: Mit «-ung» gebildete Substantive sind weiblich, daher «eine». Genauso üblich ist das Verb, "ich habe reserviert".
  fr: Das «-tion» klingt wie "ßjon" mit nasalem o. Mit "au nom de" ergänzt man, auf welchen Namen reserviert ist.
  it: «Prenotazione» ist wörtlich eine Vormerkung. Das Verb für "buchen" ist "prenotare".
  pt: Das Substantiv ist einfach «reserva», ohne lange Endung. Im größten Teil Brasiliens klingt das erste r wie ein deutsches h.
  ja: Eine Reservierung ist etwas, das man macht, nicht etwas, das man besitzt. «しています» sagt, dass sie gemacht wurde und noch gilt.
room-available:
  labels: Sie | haben | ein | Zimmer | frei
  en: «Available» steht hier hinter dem Substantiv. Die Frage nach "a free room" könnte klingen, als wolle man nichts bezahlen.
  tr: Man fragt, ob "Ihr leeres Zimmer" existiert. Die Antwort ist «var» (es gibt) oder "yok" (es gibt nicht).
  es: «Libre» heißt "nicht belegt", für "kostenlos" sagt man "gratis". In Mexiko heißt ein Zimmer oft "cuarto".
  de: «Frei» steht hinter dem Substantiv und bekommt daher keine Endung. Pensionen hängen ein Schild mit «Zimmer frei» vor die Tür.
  fr: Eine «chambre» ist ein Zimmer zum Schlafen. Hat ein Hotel keines mehr frei, steht "complet" auf dem Schild.
  it: «Camera» ist ein Schlafzimmer und keine Kamera wie im Deutschen. Fragt man das Hotel als Ganzes, nimmt man den Plural "avete".
  pt: «Vago» heißt hier "frei", kann aber auch "vage" bedeuten. «Quarto» ist auch das Wort für "vierter".
  ja: «空いている» (ist frei) ist ein Verb und steht vor dem Substantiv, das es beschreibt. Man fragt, ob so ein Zimmer existiert.
cannot-find-key:
  labels: ich | können | nicht | finden | ich | Schlüssel
  en: Für eine erfolglose Suche braucht das Englische «can't» (kann nicht). Das wörtlich übersetzte "I don't find my key" klingt fremd.
  tr: Zwei Wörter fassen alles. Auf «bul-» (finden) folgen «-amı-» für "nicht können", «-yor-» für "gerade" und «-um» für "ich".
  es: Auch das Spanische sagt einfach "ich finde nicht". Das o von "encontrar" wird zu «-ue-», wenn es betont ist.
  de: «Nicht» kommt erst nach dem Objekt, daher klingt der Satz bis zum letzten Wort wie eine gute Nachricht.
  fr: Ein "können" ist nicht nötig. «Ma» ist weiblich, weil «clé» es ist, egal wem der Schlüssel gehört.
  it: «Non trovo» genügt für "ich kann nicht finden". Wer betonen will, dass er es versucht hat, sagt "non riesco a trovare".
  pt: «Não consigo» steht für vergebliche Versuche. «Achar» ist in Brasilien neben "encontrar" das Alltagswort für "finden".
  ja: Der Schlüssel ist das Subjekt, und er taucht nicht auf. Wer ihn sucht, wird gar nicht erwähnt.

how-much:
  labels: wie | viel | das | kosten
  en: «Does» bildet nur die Frage und nimmt «cost» die Endung ab. "How much is this?" ist genauso üblich.
  tr: Ein Verb ist nicht nötig, nur "das, welcher Betrag?". Man hört auch "kaç para", wörtlich "wie viel Geld".
  es: «Cuánto» ist "wie viel" in einem Wort. «Esto» ist sächlich, man kann also auf etwas zeigen, ohne sein Geschlecht zu kennen.
  de: «Das» passt für alles, worauf man zeigt. Man fragt auch "was kostet das?".
  fr: Im gesprochenen Französisch bleibt «ça» vor dem Verb. «Combien» kann auch am Ende stehen, wie in "ça coûte combien".
  it: Das Subjekt «questo» folgt auf das Verb. Nach der Gesamtsumme fragt man an der Kasse mit "quant'è?".
  pt: In Brasilien sagt man «isso» auch für etwas, das man selbst in der Hand hält. In Portugal nimmt man dafür "isto".
  ja: «いくら» fragt schon nach dem Preis, daher braucht es kein Verb "kosten". «これ» ist etwas in der eigenen Nähe.
pay-by-card:
  labels: können | ich | zahlen | mit | Karte
  en: Nach «by» steht das Zahlungsmittel ohne Artikel. "With" (mit) braucht einen, wie in "with a card".
  tr: Für "mit" und "können" stehen Suffixe. Anders als im Deutschen kommt die Karte zuerst und "ich" zuletzt, an der Fragepartikel «miyim».
  es: Die Bankkarte heißt «tarjeta», hier ohne Artikel. "Carta" ist ein Brief, eine Speisekarte oder eine Spielkarte.
  de: «Zahlen» wartet bis zum Satzende. Nur ein Umlaut unterscheidet es von "zählen".
  fr: Eine steigende Stimme genügt, um daraus eine Frage zu machen. Auf Schildern steht für die Bankkarte oft nur "CB".
  it: Auf Italienisch zahlt man "mit der Karte". «Carta» heißt auch "Papier", und die Debitkarte nennt man oft "bancomat".
  pt: «Cartão» steht hier ohne Artikel. In Brasilien folgt meist die Rückfrage "crédito ou débito?" (Kredit- oder Debitkarte?).
  ja: «で» folgt auf das Zahlungsmittel. Für "können" ändert sich nur ein Vokal, aus "haraimasu" wird "haraemasu".
like-shoes:
  labels: ich | mögen | diese | Schuhe
  en: Anders als bei "gefallen" ist die Person das Subjekt. "This" wird im Plural zu «these».
  tr: Hat man eben erst Gefallen gefunden, steht die Vergangenheit. «Bu» bleibt vor einem Plural unverändert.
  es: Wie bei "gefallen" sind die Schuhe das Subjekt. «Gustan» richtet sich nach ihnen, nicht nach der Person, und steht im Plural.
  de: Die Schuhe sind das Subjekt, die Person steht im Dativ. «Gefallen» ist das übliche Verb, wenn man das Aussehen von etwas mag.
  fr: «Bien» schwächt «aime» zu einem lockeren "mögen" ab. Wer die Schuhe liebt, sagt "j'adore".
  it: Die Schuhe sind das Subjekt, daher steht der Plural «piacciono». Bei einer einzelnen Sache hieße es "mi piace".
  pt: Ein erster Eindruck steht in der Vergangenheit. Das Verb verlangt "de", das mit "esses" zu «desses» verschmilzt.
  ja: Die Schuhe sind einem "ins Gemüt eingetreten", so sagt man, wenn man an etwas Gefallen findet. «靴» hat keine Pluralform.

what-time:
  labels: welche | Uhrzeit | sein | es
  en: «It» verweist auf nichts. Das Englische nimmt «time» für die Uhrzeit ebenso wie für die Zeit allgemein.
  tr: Wörtlich "Stunde wie viel". Umgekehrt fragt "kaç saat" nach der Zahl der Stunden.
  es: Die Uhrzeit ist «hora», nie "tiempo". Die Frage steht im Singular, aber die meisten Antworten beginnen mit dem Plural "son las".
  de: Das Deutsche fragt mit "spät", sogar am frühen Morgen. "Wie viel Uhr ist es?" geht auch.
  fr: Die Uhrzeit ist «heure». Mit "quel temps" würde man nach dem Wetter fragen.
  it: Das Italienische fragt im Plural, welche Stunden es sind. Der Singular "che ora è?" ist ebenfalls richtig.
  pt: Die Stunden sind das Subjekt, daher steht der Plural «são». Um ein Uhr wechselt die Antwort zu "é uma hora".
  ja: Die Frage beginnt meist mit «今» (jetzt). Ersetzt man «何-» durch eine Zahl, hat man die Uhrzeit.
no-time:
  labels: ich | nicht | haben | Zeit
  en: «Time» steht hier ohne Artikel. "I have no time" bedeutet dasselbe und klingt etwas nachdrücklicher.
  tr: Man sagt "meine Zeit existiert nicht", und in «yok» steckt die ganze Verneinung. "Vakit" verliert vor «-im» sein i.
  es: «Tiempo» ist die Zeit als Menge und außerdem das Wetter. Die Uhrzeit heißt "hora".
  de: Ein Substantiv ohne Artikel verneint man meist mit "kein", hier weiblich «keine». So sagt man üblicherweise auch, dass man beschäftigt ist.
  fr: Auf Französisch fehlt einem "die" Zeit, nämlich die dafür nötige. Schnell gesprochen wird daraus "j'ai pas le temps".
  it: «Tempo» ist hier einfach die Zeit, nicht die Geschwindigkeit wie im Deutschen. Nach «non ho» braucht es keinen Artikel.
  pt: Wer gerade viel zu tun hat, sagt in Brasilien auch "estou sem tempo", wörtlich "ich bin ohne Zeit".
  ja: Die Zeit ist das Subjekt, und sie existiert nicht. «ない» ist die unregelmäßige Verneinung von "aru" (es gibt).
back-in-five:
  labels: ich | zurückkommen | in | fünf | Minuten
  en: «Be back» nennt wie "zurück sein" das Ergebnis statt des Weges. «In» zählt von jetzt an.
  tr: Die Endung «-ya», sonst "zu" oder "nach", gibt an, bis wann man zurück ist. «-er-» klingt nach einem Versprechen.
  es: Das Präsens dient für die nahe Zukunft. «Vuelvo» kommt von "volver", dessen o zu ue wird, wenn es betont ist.
  de: Das Verb steht im Präsens, die Zukunft ergibt sich aus der Zeitangabe. «Zurück» schließt den Satz ab.
  fr: «Dans» meint fünf Minuten von jetzt an. "En cinq minutes" würde sagen, wie lange etwas dauert.
  it: Für die Zeit von jetzt an nimmt man «tra», das sonst "zwischen" heißt. "Fra" bedeutet genau dasselbe.
  pt: Das Präsens «volto» genügt für ein Versprechen. "Daqui a", wörtlich "von hier bis", kann «em» ersetzen.
  ja: «で» folgt auf die Zeit, die man braucht. «戻る» heißt dorthin zurückkommen, wo man war. Heimgehen dagegen ist "kaeru".

raining:
  labels: es | regnen
  en: «It» verweist auf nichts, wie das deutsche "es". Ein englischer Satz braucht einfach ein Subjekt.
  tr: Der Regen selbst ist das Subjekt, und Substantiv und Verb teilen sich die Wurzel «yağ-».
  es: Wetterverben haben gar kein Subjekt. "Llueve" allein geht auch.
  de: Das Deutsche braucht das leere Subjekt «es». Dasselbe Präsens gilt für Regen im Allgemeinen und für Regen gerade jetzt.
  fr: «Il» meint hier niemanden. Das einfache Präsens gilt auch für das, was gerade geschieht.
  it: Ein Verb ist schon ein ganzer Satz. "Sta piovendo" betont, dass es gerade jetzt regnet.
  pt: Es gibt kein Subjekt. In Portugal sagt man "está a chover".
  ja: Der Regen ist ein Substantiv, und er fällt. «-ています» zeigt, dass es gerade geschieht.
weather-tomorrow:
  labels: wie | sein | das | Wetter | morgen
  en: Für eine Vorhersage genügt das Präsens «'s», denn «tomorrow» legt die Zeit fest.
  tr: «Hava» heißt "Luft" und "Wetter". "Sein" braucht im Präsens kein Wort, erscheint im Futur aber als «olacak».
  es: In weiten Teilen Lateinamerikas ist «clima» nicht nur das Klima, sondern auch das Wetter. In Spanien fragt man "¿qué tiempo hará mañana?".
  de: Das Deutsche fragt mit "werden" statt "sein". «Wird» weist ohne zweites Verb in die Zukunft.
  fr: Das Französische fragt, welches Wetter es "machen" wird. Das t zwischen «fera» und «il» dient nur dem Klang.
  it: «Tempo» heißt sowohl "Wetter" als auch "Zeit". Mit «farà» (es wird machen) kann nur das Wetter gemeint sein.
  pt: Beim Sprechen bildet man das Futur mit «vai», wörtlich "geht". Die Einwortform "estará" gehört eher zur Schriftsprache.
  ja: «の» verbindet die ersten beiden Substantive zu "das Wetter von morgen". Ein Futur gibt es nicht, daher bleibt «です» unverändert.
am-cold:
  labels: ich | sein | sehr | kalt
  en: Dasselbe «cold» beschreibt, wie sich jemand fühlt, das Wetter und ein Getränk. "I have a cold" heißt, dass man erkältet ist.
  tr: Für "frieren" gibt es ein eigenes Verb, «üşü-». Mit dem Adjektiv "soğuk" (kalt) würde man sich als abweisend beschreiben.
  es: «Frío» ist hier ein Substantiv, man "hat Kälte". Deshalb steht «mucho» (viel) und nicht "muy" (sehr).
  de: Wer friert, steht im Dativ. "Ich bin kalt" hieße, dass man gefühlskalt ist oder sich kalt anfühlt.
  fr: Man "hat Kälte", verstärkt sie aber wie ein Adjektiv mit «très». "Je suis froid" beschreibt den Charakter.
  it: Ein Mensch "hat" Kälte, daher «ho». Das Wetter "macht" sie, wie in "fa freddo".
  pt: Man ist "mit viel Kälte". Ohne «com» hieße es, dass man sich kalt anfühlt.
  ja: «寒い» heißt sowohl "mir ist kalt" als auch "es ist kalt". Was sich kalt anfühlt, ist "tsumetai".

have-children:
  labels: Sie | haben | Kinder
  en: «Do» zeigt nur die Frage an. Man fragt mit dem Plural «children», auch wenn es vielleicht nur ein Kind ist.
  tr: Das Türkische hat kein Alltagsverb für "haben" und fragt daher, ob "Ihr Kind" existiert. Der Singular gilt für jede Anzahl.
  es: «Hijos» (Söhne) schließt Töchter ein, in jedem Alter. "Niños" sind kleine Kinder, egal wessen.
  de: Für die Frage genügt es, «haben» nach vorn zu stellen. «Kinder» kennt man auch im Englischen, aus dem Lehnwort "kindergarten".
  fr: Das Substantiv kann nicht ohne Artikel stehen und bekommt daher «des». «Enfants» können jedes Alter haben, anders als englische "infants" (Säuglinge).
  it: «Figli» sind Söhne und Töchter, auch erwachsene. Das höfliche «ha» ist dieselbe Form wie "er hat" oder "sie hat".
  pt: Der männliche Plural «filhos» schließt Töchter ein. "Crianças" sind Kinder im Allgemeinen, nicht der eigene Nachwuchs.
  ja: Man fragt, ob Kinder existieren. «お子さん» sagt man nur von den Kindern anderer, daher ersetzt es "Ihre".
my-wife:
  labels: das | sein | ich | Ehefrau
  en: Eine Vorstellung beginnt mit «this» (dies), nicht mit "she" (sie), obwohl die Person direkt daneben steht.
  tr: «Eşim» heißt "mein Ehepartner", ob Frau oder Mann. "Karım" heißt nur "meine Frau" und ist weniger förmlich.
  es: In Spanien sagt man oft "mi mujer", genau wie "meine Frau". Der Plural von «esposa» bedeutet auch "Handschellen".
  de: Erst «meine» macht aus «Frau» die Ehefrau. Mit dem sächlichen «das» stellt man jede Person vor.
  fr: «Voici», aus "sieh hier", übernimmt die Rolle von "das ist". «Femme» heißt sowohl "Frau" als auch "Ehefrau".
  it: Vor «mia» steht sonst meist "la", doch bei nahen Verwandten im Singular entfällt der Artikel.
  pt: «Esta», «a» und «minha» stehen alle in der weiblichen Form. Genauso üblich ist "minha mulher", wörtlich "meine Frau".
  ja: «妻» ist das Wort für die eigene Ehefrau, daher braucht es kein "meine". Die Frau eines anderen ist "okusan".
two-sisters:
  labels: ich | haben | zwei | Schwestern
  en: «Sisters» sagt nichts über das Alter. Zur Unterscheidung ergänzt man "older" (älter) oder "younger" (jünger).
  tr: Eine Schwester ist ein "Mädchen-Geschwister", und nach «iki» bleibt das Substantiv im Singular. Eine ältere Schwester heißt "abla".
  es: Das «-as» zeigt, dass beide weiblich sind. "Dos hermanos" können zwei Brüder sein oder Bruder und Schwester.
  de: «Schwestern» bildet den Plural mit «-n». Für Brüder und Schwestern zusammen hat das Deutsche ein eigenes Alltagswort, "Geschwister".
  fr: Das o und das e in «sœurs» schreibt man als ein Zeichen. Das Plural-s ist stumm, daher hört man die Anzahl nur an «deux».
  it: Der Singular "sorella" bildet den Plural, indem der letzte Vokal zu «-e» wird. Angehängt wird nichts.
  pt: Die Zahl Zwei hat ein Geschlecht. Bei Schwestern heißt sie «duas», bei Brüdern "dois".
  ja: Auf Japanisch sagt man normalerweise, ob älter oder jünger. «姉» ist eine ältere Schwester, "imōto" eine jüngere. «二人» zählt nur Menschen.

going-home:
  labels: ich | gehen | nach | Zuhause
  en: Nach einem Verb der Bewegung steht «home» ohne "to" (nach), obwohl es "to school" und "to work" heißt.
  tr: Die Endung «-e» übernimmt die Rolle von "nach". Der Stamm "git-" wird vor einem Vokal zu «gid-».
  es: «Me» macht aus dem bloßen Gehen ein Weggehen. Ohne Artikel ist «casa» das eigene Zuhause.
  de: «Nach Hause» gibt die Richtung an. Ist man angekommen, wechselt die Präposition, und man ist "zu Hause".
  fr: «Rentre» ist das Verb für die Rückkehr dorthin, wo man wohnt. Daher genügt oft «je rentre».
  it: «A casa» heißt sowohl "nach Hause" als auch "zu Hause". Das Verb zeigt, was gemeint ist.
  pt: «Para» deutet an, dass man hingeht, um zu bleiben. Beim Sprechen schrumpft es zu "pra".
  ja: Zum eigenen Zuhause "geht" man auf Japanisch nicht. «帰る» heißt dorthin zurückkehren, wo man hingehört.
turn-off-light:
  labels: können | du | ausmachen | das | Licht
  en: Die beiden Teile von «turn off» lassen sich trennen, "turn the light off" ist also genauso gut.
  tr: Das Licht wird "geschlossen" wie eine Tür. Die Objektendung von «ışığı» zeigt, dass ein bestimmtes Licht gemeint ist.
  es: Mit «apagar» löscht man eine Kerze oder ein Feuer und schaltet auch alles Elektrische aus.
  de: «Kannst» schickt das andere Verb ans Ende, wo «aus-» und «-machen» zusammengeschrieben werden.
  fr: Unter Freunden behält die Frage die Wortstellung der Aussage. «Éteindre» ist mit dem englischen "extinguish" (löschen) verwandt.
  it: Das eine Verb «spegnere» passt für Licht, Handy, Motor und Flammen. Das Gegenteil ist "accendere".
  pt: «Apagar» passt für Licht und Flammen und heißt auch "ausradieren". Bei Fernseher oder Handy sagt man "desligar".
  ja: Das Licht im Zimmer heißt einfach «電気», "Elektrizität". «もらえる» fragt, ob man den Gefallen bekommen kann.
take-off-shoes:
  labels: bitte | ausziehen | Sie | die | Schuhe
  en: Das Englische sagt, wessen Kleidung es ist, auch wenn das klar ist. «Your» darf also nicht fehlen.
  tr: Ein Wort reiht «ayakkabı-» (Schuh), «-lar-» (Plural), «-ınız-» (Ihre) und die Objektendung aneinander.
  es: Die Endung «-se» zeigt, wer sich die Schuhe auszieht. Daher steht «los» (die) statt "Ihre".
  de: Das Verb "ausziehen" teilt sich und umrahmt sein Objekt. «Sie» gehört zur höflichen Aufforderung, und wessen Schuhe es sind, ist klar.
  fr: «Vos» steht im Plural, weil es mehrere Schuhe sind. Es ist für einen Gast dasselbe wie für mehrere.
  it: In der höflichen Aufforderung steht «si» vor dem Verb. Beim Duzen rückt das Pronomen ans Ende des Verbs, wie in "togliti le scarpe".
  pt: Der Artikel «os» genügt, denn niemand würde an die Schuhe eines anderen denken.
  ja: «脱いで» gilt nur für Dinge, die man am Körper trägt. In japanischen Wohnungen zieht man die Schuhe gleich hinter der Tür aus.

help-me:
  labels: bitte | helfen | ich
  en: Das bloße Verb ist schon die Aufforderung. In echter Gefahr ruft man nur «help».
  tr: Man "macht jemandem Hilfe", daher steht «bana» (mir). In echter Gefahr ruft man "imdat".
  es: «-me» hängt sich an die Aufforderung. Wer alle in Hörweite erreichen will, ruft "¡auxilio!" oder "¡socorro!".
  de: «Helfen» verlangt den Dativ «mir», nie "mich". Als Ruf genügt das eine Wort "Hilfe".
  fr: Nach einer Aufforderung wird "me" zu «moi» und folgt mit Bindestrich. In Gefahr ruft man "au secours".
  it: In der höflichen Aufforderung steht «mi» vorn, zu Freunden sagt man "aiutami". Als Ruf genügt das eine Wort "aiuto".
  pt: In Brasilien steht «me» vor der Aufforderung, in Portugal sagt man "ajude-me". In Gefahr ruft man "socorro".
  ja: «助けて» bittet um Rettung und kann auch allein gerufen werden. Soll jemand nur mit anpacken, sagt man "tetsudatte".
call-ambulance:
  labels: rufen | ein | Krankenwagen
  en: Der Artikel lautet «an», weil ein Vokal folgt. In den USA sagt man oft nur "call 911", nach der Notrufnummer.
  tr: «Çağırın» heißt jemanden herbeirufen, nicht zum Plaudern anrufen. Das bloße Substantiv davor braucht kein "ein".
  es: Dieses «a» markiert, wer gerufen wird, und ist kein Artikel. Zu mehreren Leuten sagt man "llamen".
  de: «Krankenwagen» verbindet "Kranke" und "Wagen". Eine "Ambulanz" ist meist eine Klinikabteilung, anders als das englische "ambulance".
  fr: «Appelez» passt für eine fremde Person wie für eine ganze Menge. In Frankreich nennt man oft den Rettungsdienst, "le SAMU".
  it: Der Apostroph in «un'» zeigt, dass das Substantiv weiblich ist. Zu mehreren Leuten sagt man "chiamate".
  pt: Mit «chame» lässt man jemanden kommen. Für das Anrufen einer Nummer gibt es ein anderes Verb, "ligar".
  ja: «救急車» schreibt sich mit den Zeichen für "retten", "dringend" und "Wagen". Selbst im Notfall sagt man zu Fremden «ください».
wallet-stolen:
  labels: ich | Geldbeutel | sie (Plural) | stehlen
  en: Das Passiv lässt den Dieb weg. Eine Sache wird «stolen» (gestohlen), eine Person dagegen "robbed" (beraubt).
  tr: «Çal-» heißt "stehlen", und «-ın-» macht daraus ein Passiv, ganz ohne Hilfsverb.
  es: Die Täter sind ungenannte "sie", auch wenn es nur ein Dieb war. In Mexiko und Spanien heißt der Geldbeutel "cartera".
  de: Das Passiv wird mit «wurde» gebildet, also mit "werden" statt "sein". Im Norden heißt der Geldbeutel meist "Portemonnaie".
  fr: «On» (man) ist der unbekannte Dieb. Man selbst kommt zweimal vor, als Opfer in «m'» und als Besitzer in «mon».
  it: «Hanno» beschuldigt namenlose "sie". «Mi» nennt das Opfer, daher braucht der Geldbeutel kein "mein".
  pt: Ein Verb im Plural ohne Subjekt bedeutet "irgendwer war es". Mit "eles" (sie) wären bekannte Personen gemeint.
  ja: Das Verb steht im Passiv, doch der Geldbeutel bleibt sein Objekt. Das ungenannte Subjekt ist man selbst, als Opfer des Diebstahls.
