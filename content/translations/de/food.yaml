coffee-please:
  from: fec939
  labels: ich | wollen | ein | Kaffee | bitte
  keywords: bestellen, Café, Getränk, Espresso, Frühstück, möchte
  en: «'d like» ist kurz für "would like" und mildert die Bitte wie unser "möchte". "I want" klingt schroff.
  tr: Man bestellt mit «alayım», "lass mich nehmen", und nennt das Gewünschte davor. Ebenso üblich ist "alabilir miyim?", kann ich nehmen?
  es: «Quisiera» ist eine abgemilderte Form von "wollen", wie unser "möchte". Die Verbform ersetzt das Pronomen.
  de: 'Wo die romanischen Zeilen "wollen" abmildern, nimmt das Deutsche hier "haben": «hätte gern». Und «einen» zeigt, dass der Kaffee Objekt ist, was die romanischen Artikel nicht tun.'
  fr: Der Konditional «voudrais» macht die Bitte höflich. Für "bitte" steht ein ganzer erstarrter Nebensatz.
  it: In «vorrei» stecken "ich", "würde" und "wollen". Wer «un caffè» bestellt, bekommt einen Espresso.
  pt: Die Vergangenheitsform «queria» mildert die Bitte. In Brasilien bleibt das Pronomen «eu» oft stehen.
  ja: Erst kommt die Sache, dann die Anzahl. «お願いします» ist das "bitte" beim Bestellen und macht ein Wort für "wollen" überflüssig.
no-meat:
  from: 74e199
  labels: ich | nicht | essen | Fleisch
  keywords: vegetarisch, Vegetarier, vegan, fleischlos, Ernährung, Schweinefleisch
  en: Um "eat" zu verneinen, braucht das Englische das Hilfsverb "do", hier in «don't». Es hat dabei keine eigene Bedeutung.
  tr: Ein einziges Wort enthält «ye-» (essen), «-mi-» (nicht), «-yor-» (Verlaufsform) und «-um» (ich).
  es: «No» steht direkt vor dem Verb, und die Endung «-o» bedeutet "ich".
  de: Das Deutsche verneint hier mit «kein» das Nomen. Alle anderen sieben Sprachen verneinen das Verb.
  fr: «Ne» und «pas» umschließen das Verb, beim Sprechen fällt «ne» oft weg. Wegen der Verneinung wird "de la" hier zu «de».
  it: «Non» steht vor dem Verb, dessen Endung ein Pronomen überflüssig macht.
  pt: «Não» steht vor dem Verb. In Brasilien meint «carne» oft nur rotes Fleisch, sag also dazu, wenn du auch kein Hähnchen isst.
  ja: Die Endung «-ません» ist ein höfliches "nicht". «は» hebt das Fleisch von dem ab, was du durchaus isst.
bring-check:
  from: e54da5
  labels: können | Sie | bringen | mir | die | Rechnung
  keywords: zahlen, bezahlen, Restaurant, Kellner, Bedienung
  glosses: ja:can-do = können | HON-check = HON-Zeche
  en: Die Frage nach dem Können dient als Bitte. In den USA heißt die Rechnung «check», in Großbritannien "bill".
  tr: Das Suffix «-ebil-» bedeutet "können". Das p von "hesap", Rechnung, wird vor der Objektendung zu b.
  es: «Me» steht vor beiden Verben, und «puede» ist die Form für das höfliche "usted". Kürzer geht es mit "la cuenta, por favor".
  de: «Können» eröffnet die Frage und schickt «bringen» ans Ende. Im Englischen und in den romanischen Sprachen kommt die Rechnung erst nach beiden Verben.
  fr: Im Restaurant verlangt man «l'addition», das Zusammenzählen. Die Hotelrechnung heißt "la note".
  it: «Può» ist die dritte Person Singular und dient als höfliche Anrede. Die Rechnung kommt selten, bevor du danach fragst.
  pt: Die Wörter stehen wie im Aussagesatz, zur Frage wird der Satz allein durch die Satzmelodie. «A» ist der weibliche bestimmte Artikel.
  ja: Du fragst, ob du um die Rechnung bitten kannst. Vom Bringen ist keine Rede, und bezahlt wird oft an einer Kasse am Ausgang.
hungry:
  from: adc4a0
  labels: ich | sein | hungrig
  keywords: hungrig, Appetit, essen, Kohldampf, verhungern
  en: Im Englischen sagt man nicht "ich habe Hunger", sondern "ich bin hungrig". Darum steht hier ein Adjektiv.
  tr: Ein einziges Verb bedeutet "hungrig werden". Die Vergangenheitsform zeigt, dass es schon so weit ist.
  es: Hunger hat man, wie im Deutschen. Ebenso hat man Durst und Angst, und wer friert, "hat Kälte".
  de: Im Deutschen hat man Hunger, wie im Spanischen, Französischen und Italienischen. Im Englischen ist man hungrig.
  fr: Man hat Hunger, ohne Artikel, genau wie im Deutschen. "Je" schrumpft vor einem Vokal zu «j'».
  it: «Ho» allein heißt schon "ich habe". Das h ist stumm.
  pt: In Brasilien ist man meist "mit Hunger". In Portugal sagt man das auch, daneben aber "tenho fome", ich habe Hunger.
  ja: Subjekt ist der Bauch, und er ist leer geworden. Wem er gehört, versteht sich von selbst.
table-for-two:
  from: 62b0bc
  labels: ein | Tisch | für | zwei | bitte
  keywords: Restaurant, reservieren, Reservierung, Platz, zu zweit, Personen
  en: Ein Verb ist nicht nötig, und «two» steht für "zwei Personen".
  tr: 'Die Endung «-lik» macht aus "zwei Personen" ein Adjektiv: Du bittest um einen Zweipersonentisch. «Bir» kommt erst danach.'
  es: Das Spanische hat zwei Wörter für "für". Geht es darum, für wen etwas bestimmt ist, steht wie hier «para».
  de: '«Einen» steht im Akkusativ, obwohl das Verb fehlt: "Wir hätten gern" wird mitgedacht. In den anderen Zeilen sieht man dem Tisch das nicht an.'
  fr: «Table» ist weiblich, daher «une». An der Tür kannst du auch "nous sommes deux" sagen, wir sind zwei.
  it: Der Tisch, den man reserviert, ist das männliche «tavolo». Das weibliche "tavola" ist die gedeckte Tafel.
  pt: Die Zahl Zwei hat ein Geschlecht. Hier heißt sie «dois», vor einem weiblichen Nomen wie "pessoas" (Personen) dagegen "duas".
  ja: Du sagst nur, wie viele ihr seid. «二人» ist ein eigenes Wort für zwei Personen und wird "futari" gelesen.
see-menu:
  from: 847735
  labels: dürfen | ich | sehen | die | Speisekarte
  keywords: Karte, Menü, Restaurant, bestellen, Kellner, Gerichte
  en: «May» bittet um Erlaubnis wie unser "darf" und klingt etwas förmlicher als "can". «Menu» ist die Speisekarte.
  tr: Die Speisekarte kommt zuerst und "ich" zuletzt, als Endung der Fragepartikel «miyim».
  es: Frag in Spanien nach "la carta", denn «el menú» ist dort meist das Tagesmenü.
  de: Fünf der anderen Zeilen haben für die «Speisekarte» ein Wort, das wie "Menü" klingt. Im Deutschen ist ein Menü meist eine feste Speisenfolge.
  fr: Vor «je» wird "peux" zu «puis». Wer "le menu" verlangt, bekommt womöglich das Menü zum Festpreis.
  it: «Posso» heißt sowohl "ich kann" als auch "ich darf". Der Akzent auf «menù» legt die Betonung ans Ende.
  pt: «Cardápio» ist das brasilianische Wort. In Portugal fragst du nach "a ementa".
  ja: Du bittest darum, die Karte gezeigt zu bekommen. «もらえます» stellt das Zeigen als Gefallen dar, den du erhältst.
what-recommend:
  from: fde922
  labels: was | Sie | empfehlen
  keywords: Empfehlung, Spezialität, Vorschlag, Restaurant, Tipp
  glosses: the = das
  en: «What» ist das Objekt und steht vorn. Anders als im Deutschen muss dann das Hilfsverb «do» folgen.
  tr: Die Zeitform auf «-ir-» steht für Gewohnheiten und höfliche Fragen. Der Satz heißt also fast "Was würden Sie vorschlagen?".
  es: 'Das e von "recomendar" wird zu ie, wenn es betont ist. Viele setzen "me" vors Verb und fragen so: "Was empfehlen Sie mir?".'
  de: Das Verb folgt direkt auf das Fragewort. Ein Hilfsverb wie das englische "do" braucht das Deutsche nicht.
  fr: Nach «que» tauschen Verb und Subjekt die Plätze. Im lockeren Gespräch hört man "vous recommandez quoi".
  it: «Cosa» ist auch das Nomen "Sache". Als Fragewort ist es die Kurzform von "che cosa".
  pt: Die zwei Wörter «o que» bedeuten zusammen "was". Danach stehen Subjekt und Verb wie im Aussagesatz.
  ja: 'Das Japanische fragt mit einem Nomen: "Was ist die Empfehlung?" Achte auch auf Speisekarten auf «おすすめ».'
peanut-allergy:
  from: 526430
  labels: ich | sein | allergisch | gegen | Erdnüsse
  keywords: Allergie, Nüsse, Erdnuss, Unverträglichkeit, Nussallergie
  glosses: 'fr:to-the = zu-den | it:to-the = zu-den | en/to = zu | pt/a = zu | tr/fıstığına = Nuss-zu : Nuss + zu | es/al = zur'
  en: Auf «allergic» folgt «to», nicht das Wort für "gegen". Der Plural steht, weil Erdnüsse allgemein gemeint sind.
  tr: Du sagst, dass deine Allergie existiert. Lass «yer», Erde, nicht weg, denn "fıstık" allein kann auch die Pistazie sein.
  es: Ein Mann sagt "alérgico". «Maní» heißt in Mexiko "cacahuate" und in Spanien "cacahuete".
  de: Im Deutschen ist man «gegen» etwas allergisch, im Englischen und in den romanischen Zeilen wörtlich "zu" etwas. Das Bild der Erd-Nuss kennt auch das Türkische.
  fr: In «aux» verschmelzen "à" und "les". Achte auf Verpackungen auch auf das Wort "arachide".
  it: Ein Mann sagt "allergico". «Alle» vereint "a" (zu) und "le" (die) in einem Wort.
  pt: «Amendoim» bleibt im Singular und ist nicht "amêndoa", die Mandel. Ein Mann sagt "alérgico".
  ja: Zwei Nomen nebeneinander ergeben "Erdnussallergie". «アレルギー» stammt aus dem Deutschen, daher das harte g.
is-spicy:
  from: b616d0
  labels: sein | dieses | Gericht | scharf
  keywords: Chili, pikant, würzig, mild, Pfeffer, Essen
  glosses: it = er
  en: «Is» rückt nach vorn und macht so die Frage. "Hot" ginge auch, könnte aber die Temperatur meinen.
  tr: «Acı» heißt auch "bitter" und "Schmerz". Das Wörtchen «mı» macht aus der Aussage eine Frage.
  es: «Picante» meint die Schärfe von Chili, "caliente" die Temperatur. Du kannst auch einfach "¿pica?" fragen, sticht es?
  de: «Scharf» gilt im Deutschen für Speisen und für Messer. Das Englische trennt das in "spicy" und "sharp".
  fr: Gepflegtes Französisch nennt das Gericht und greift es nach dem Verb mit «il» wieder auf. Geht es nur um Chilischärfe, sag "piquant".
  it: «Piccante» heißt, dass es brennt, "speziato" nur, dass es kräftig gewürzt ist. Zur Frage wird der Satz allein durch die Satzmelodie.
  pt: «Apimentado» kommt von "pimenta", das Pfeffer und Chili meint. In Portugal sagt man lieber "picante".
  ja: «辛い» heißt schon "ist scharf". Dieselbe Schreibung kann auch "tsurai" gelesen werden, schwer zu ertragen.
water-no-ice:
  from: cef67a
  labels: Wasser | ohne | Eis | bitte
  keywords: Eiswürfel, Getränk, Durst, Mineralwasser, trinken, bestellen
  glosses: the = das
  en: Keines der Nomen hat einen Artikel. In den USA kommt Wasser meist mit Eis, und oft sagt man kurz "no ice".
  tr: 'Das Suffix «-suz» entspricht unserem "-los": Du bittest um "eisloses" Wasser. Mit Eis heißt "buzlu".'
  es: Das h von «hielo» ist stumm. Wenn du Eis möchtest, ersetze «sin» durch "con".
  de: «Eis» meint im Deutschen Würfel und Speiseeis zugleich. Spanisch und Italienisch etwa haben dafür zwei Wörter.
  fr: «De l'» ist der Teilungsartikel, "etwas", und steht hier vor dem Wort für Wasser. Eis im Getränk heißt «glaçons», "une glace" ist ein Speiseeis.
  it: Das gh von «ghiaccio» ist ein hartes g. Rechne mit der Rückfrage "naturale o frizzante?", still oder mit Kohlensäure.
  pt: Wasser «sem gelo» kann trotzdem gekühlt kommen, "gelada". Für Zimmertemperatur bestellst du "natural".
  ja: «なし» folgt auf das, was wegbleiben soll. Mit «お水» ist kaltes Wasser gemeint, heißes hat ein eigenes Wort, "oyu".
soup-delicious:
  from: 781703
  labels: die | Suppe | war | köstlich
  keywords: lecker, schmecken, geschmeckt, Lob, Kompliment, gut
  en: «Delicious» heißt schon "sehr lecker". Darum verstärkt man es eher mit "absolutely" als mit "very".
  tr: Die Endung «-ti» bedeutet "war" und hängt direkt am Adjektiv.
  es: Wie ein bestimmter Teller geschmeckt hat, sagt «estaba», von "estar". "Era" beschriebe, wie die Suppe im Allgemeinen war.
  de: Nach «war» bleibt «köstlich» ohne Endung. In den romanischen Sprachen richtet sich das Adjektiv auch hier nach der Suppe.
  fr: «Soupe» ist weiblich, darum wird "délicieux" zu «délicieuse», auch hinter dem Verb.
  it: «Squisita» ist ein ganz normales Lob fürs Essen. Eine «zuppa» ist dick, eine dünnere Suppe mit Nudeln oder Reis heißt "minestra".
  pt: Für etwas, das du gerade probiert hast, steht «estava». In Brasilien sagt man auch, es war "uma delícia", ein Genuss.
  ja: Das Adjektiv selbst tritt mit «-かった» in die Vergangenheit. «です» bleibt in der Gegenwart und macht den Satz nur höflich.
not-ordered:
  from: 355cf8
  labels: ich | nicht | bestellen | das
  keywords: falsch, Irrtum, Beschwerde, reklamieren, Kellner, Bestellung
  glosses: pt:ordered = bestellte | have = habe
  en: Die Vergangenheit steckt in «didn't», darum steht «order» wieder in der Grundform.
  tr: «Sipariş» ist ein Nomen. Ihm folgt das Verb "tun" mit den Endungen für "nicht", die Vergangenheit und "ich".
  es: Essen bestellt man mit "pedir", erbitten. Das betonte «-í» steht zugleich für "ich" und die Vergangenheit.
  de: «Das» steht vorn, um das falsche Gericht hervorzuheben. Weil das Verb an zweiter Stelle bleibt, rückt «ich» dahinter, anders als im Englischen.
  fr: Die Verneinung umschließt das Hilfsverb «ai», nicht das Vollverb. «Commandé» heißt hier einfach "bestellt", nicht "kommandiert".
  it: Die Vergangenheit besteht aus zwei Wörtern, «ho ordinato», und «non» steht vor beiden.
  pt: In Brasilien sagt man «isso», eigentlich "das da", auch zu dem Teller direkt vor einem.
  ja: '«-いません» beschreibt den Stand der Dinge: "habe nicht bestellt". «は» hebt dieses Gericht von den anderen ab.'
like-cheese:
  from: e81be8
  labels: du | mögen | Käse
  keywords: gern, schmecken, lieben, Milchprodukte, Geschmack, mag
  glosses: Q-you = Q-du
  en: Ohne Artikel meint «cheese» Käse im Allgemeinen. "The cheese" wäre der auf dem Teller.
  tr: «Sever» ist die Zeitform für dauerhafte Vorlieben und Gewohnheiten. Dasselbe Verb heißt auch "lieben".
  es: Der Käse ist das Subjekt und gefällt dir. Darum richtet sich «gusta» nach «queso».
  de: Bei «magst» ist die Person das Subjekt. Spanisch und Italienisch drehen den Satz um, so wie in "Schmeckt dir Käse?".
  fr: Bei Vorlieben und Abneigungen steht der bestimmte Artikel, hier «le», auch für Käse im Allgemeinen. Auf einen Menschen bezogen hieße «aimes» "lieben".
  it: Subjekt ist der Käse, wie bei "gefallen". Bei einem Plural, etwa Spaghetti, wird «piace» zu "piacciono".
  pt: Anders als beim spanischen "gustar" ist bei «gosta» die Person das Subjekt. Was man mag, wird mit «de» angeschlossen.
  ja: «好き» ist ein Adjektiv, kein Verb. Unter Freunden genügt es für die Frage, die Stimme zu heben.
pass-salt:
  from: d89a5d
  labels: reichen | mir | das | Salz
  keywords: geben, reichen, Tisch, Salzstreuer, Pfeffer, würzen
  glosses: me = mir | en/Pass = reiche | fr/Passe = reiche | pt/passa = reiche | ja/取って = nimm
  en: «Me» steht für "mir" und "mich". Vor «the salt» braucht es kein "to", dahinter hieße es "to me".
  tr: Das Verb bedeutet "ausstrecken". Die Endung «-sana» macht den Befehl zur vertraulichen Aufforderung. Wer das Salz bekommt, ist klar.
  es: «-me» hängt sich an die Befehlsform, und der geschriebene Akzent hält die Betonung auf der ersten Silbe.
  de: «Mal» nimmt dem Befehl die Schärfe. Das Türkische nimmt dafür hier eine Endung.
  fr: Nach der bejahten Befehlsform wird hier "me" zu «moi» und hängt mit Bindestrich am Verb.
  it: «-mi» wird mit der Du-Befehlsform zusammengeschrieben. Zu Fremden sagst du "mi passi il sale".
  pt: Im gesprochenen Portugiesisch Brasiliens darf ein Satz mit «me» beginnen. In Portugal heißt es "passa-me o sal".
  ja: Du bittest darum, das Salz zu nehmen, das Weiterreichen ist mitgemeint. In lockerer Rede fällt die Objektpartikel weg.
contains-egg:
  from: b2c00c
  labels: es | enthalten | Ei
  keywords: Allergie, Zutaten, vegan, Eier, enthält, Inhaltsstoffe
  glosses: 'some = einige | tr/İçinde = Inneres-dessen-in : Inneres + dessen + in'
  en: Als Zutat braucht «egg» weder Artikel noch Plural, genau wie unser "Ei".
  tr: Du fragst, ob im Inneren des Gerichts Ei existiert. Die Antwort lautet «var», gibt es, oder "yok", gibt es nicht.
  es: Ein Gericht "trägt" seine Zutaten. «Lleva» ist das übliche Verb für das, was in ein Rezept gehört.
  de: Gesprochenes Deutsch zerlegt "darin" in «da» und «drin» und stellt das Ei dazwischen. Englisch, Französisch und Italienisch nehmen hier ein Verb wie "enthalten".
  fr: «Est-ce que» kündigt eine Frage an und lässt die Wortstellung, wie sie ist. Das f ist in «œufs» stumm, im Singular hört man es.
  it: «Uova» sieht aus wie ein Singular, ist aber Plural. Ein Ei ist das männliche "uovo", mehrere werden weiblich.
  pt: Ein Rezept "nimmt" seine Zutaten, wie hier mit «leva». Auf Verpackungen steht "contém".
  ja: Der Satz handelt vom Ei, nicht vom Gericht. «入っています» sagt, dass es hineingekommen und noch drin ist.
prefer-tea:
  from: 5df1ee
  labels: ich | vorziehen | Tee | statt | Kaffee
  keywords: bevorzugen, vorziehen, Vorliebe, Getränk, mögen, Lieblingsgetränk
  en: «Prefer» vergleicht zwei Nomen mit «to», nicht mit "than", dem üblichen Wort für "als".
  tr: 'Die Endungen zeigen die Rangfolge: Das bevorzugte Getränk trägt die Objektendung «-ı», das andere die Dativendung «-ye», ganz wie in "den Tee dem Kaffee vorziehen".'
  es: Beide Getränke haben einen Artikel, der zweite steckt in «al». Der Akzent unterscheidet «té» von "te", dich.
  de: Im Alltag drückt das Deutsche eine Vorliebe mit dem Adverb «lieber» aus. Englisch und die romanischen Sprachen nehmen ein Verb wie "vorziehen".
  fr: «Au» ist "à" plus "le". Ohne das Verb klänge "thé au café" nach Tee mit Kaffeegeschmack.
  it: Das Verb "preferire" schiebt vor den meisten Präsensendungen «-isc-» ein. Vor dem Getränk, das du weniger magst, steht «al».
  pt: Die Standardgrammatik verlangt hier «a», im Gespräch sagen in Brasilien aber viele "do que", als.
  ja: «より» folgt auf das Getränk, das du weniger magst, und drückt allein schon den Vergleich aus. «紅茶», Schwarztee, schreibt sich "karminroter Tee".
not-decided:
  from: c62c0a
  labels: wir | nicht | entscheiden | noch
  keywords: bestellen, entscheiden, aussuchen, Kellner, Moment, wählen
  en: «Yet» steht am Ende und stellt eine Entscheidung in Aussicht. Unser "noch nicht" wird also getrennt und umgedreht.
  tr: Im Türkischen "gibt" man eine Entscheidung. Der eine Buchstabe «-k» am Ende bedeutet "wir".
  es: «Todavía» allein heißt "immer noch". Mit «no» dahinter wird daraus "noch nicht", in derselben Reihenfolge wie bei uns.
  de: «Noch nicht» steht als Paar beisammen, wo Englisch und Italienisch die beiden Wörter hier trennen. Wie bei «gewählt» geht es auch in der französischen Zeile ums Auswählen.
  fr: «Pas encore», wörtlich "nicht noch", steht zwischen Hilfsverb und Vollverb. Die Bedienung fragt meist "vous avez choisi".
  it: «Ancora» schiebt sich zwischen die beiden Teile des Verbs. «Deciso» ist das unregelmäßige Partizip von "decidere".
  pt: Die einfache Vergangenheit leistet dasselbe wie "haben entschieden". In der Wir-Form lautet dieses Verb in Vergangenheit und Gegenwart gleich.
  ja: Du sagst, dass es noch nicht feststeht, ohne zu nennen, wer entscheidet. Das ist die übliche Antwort an die Bedienung.
same-for-me:
  from: f0584d
  labels: ich | nehmen (bestellen) | das | Gleiche
  keywords: dasselbe, bestellen, Restaurant, auch, ebenfalls
  glosses: go = gehe | fr/la = die | fr/même = gleiche | it/la = die | it/stessa = gleiche | ja/同じ = gleiche
  en: «I'll have», "ich werde haben", ist die Standardformel beim Bestellen. Das Futur steht für einen spontanen Entschluss.
  tr: «Ben de» heißt "ich auch". Mit der Endung «-dan» (von) bittest du um etwas derselben Sorte, nicht um genau diesen Teller.
  es: Mit «para mí» bestellst du ganz ohne Verb. Das sächliche «lo» macht aus «mismo» "das Gleiche".
  de: Streng genommen trennt das Deutsche «das Gleiche» von "dasselbe". Im Englischen und in den romanischen Sprachen genügt meist ein Wort für beides.
  fr: Du bestellst, indem du sagst, was du nehmen wirst. «La même chose» passt zu jedem Gericht, egal welches Geschlecht es hat.
  it: Zum Bestellen genügt das Präsens, wie im Deutschen. Noch kürzer ist "lo stesso per me".
  pt: In Brasilien bestellt man mit «vou querer», wörtlich "ich werde wollen".
  ja: «にします» verkündet deine Wahl. «私» wird hier ausgesprochen, weil «も», auch, ein Wort braucht, dem es folgen kann.
fork-missing:
  from: 591789
  labels: eine | Gabel | fehlen
  keywords: Besteck, Gedeck, Kellner, brauchen, fehlen, Messer
  glosses: es/Falta = fehlt | fr/manque = fehlt | it/Manca = fehlt
  en: 'Für "fehlen" nimmt das Englische hier zwei Wörter, «missing» ist hier ein Adjektiv. Umgedreht geht es auch: "we''re missing a fork".'
  tr: «Eksik» sagt, dass etwas nicht vollzählig ist, und braucht kein Verb. "Kayıp" hieße, die Gabel sei verloren gegangen.
  es: Das Verb «falta» steht meist vor dem, was fehlt, also vor seinem Subjekt. Bei zwei Gabeln hieße es "faltan".
  de: «Es» füllt nur den ersten Platz und verschwindet in "eine Gabel fehlt". Spanisch und Italienisch beginnen einfach mit dem Verb.
  fr: «Il» bezieht sich auf niemanden. Anders als bei "es fehlen" bleibt «il manque» im Singular, egal wie viele Gabeln fehlen.
  it: Das Subjekt folgt auf «manca», weil es die Neuigkeit ist. Eine «forchetta» ist eine kleine "forca", also Heugabel.
  pt: In Brasilien nimmt man hier gern die Verlaufsform «está faltando», mit der Gabel am Schluss. In Portugal heißt es "falta um garfo".
  ja: Die Gabeln reichen nicht, es ist eine zu wenig. «一本» zählt lange, dünne Dinge wie Gabeln, Stifte und Flaschen.
eat-outside:
  from: 325ce9
  labels: können | wir | essen | draußen
  keywords: Terrasse, im Freien, Biergarten, Garten, Außenbereich, Gastgarten
  glosses: one = man | the = die
  en: «Eat outside» heißt im Freien essen. "Eat out" heißt essen gehen.
  tr: Der Stamm "ye-", essen, wird vor diesem Suffix zu «yi-». "Wir" ist die Endung von «miyiz».
  es: In Lateinamerika sagt man lieber «afuera», in Spanien "fuera". Mit "en la terraza" fragst du nach der Terrasse.
  de: Das Deutsche trennt den Ort «draußen» von der Richtung "hinaus". Das englische "outside" kann beides heißen.
  fr: «On», eigentlich "man", ist das gesprochene "wir", auch gegenüber der Bedienung. Das Verb steht im Singular. Draußen sitzt man "en terrasse".
  it: Im Restaurant fragst du so nach einem Tisch im Freien. Zu Hause gesagt, heißt «mangiare fuori» essen gehen.
  pt: «A gente», wörtlich "die Leute", ist in Brasilien das alltägliche "wir". Ohne «lá» würdest du vorschlagen, essen zu gehen.
  ja: Die Endung «-られます» bedeutet "können". «外» ist ein Nomen und braucht darum «で», das den Ort der Handlung anzeigt.
want-taste:
  from: f7ec0e
  labels: du | wollen | probieren | es
  keywords: kosten, Bissen, Kostprobe, anbieten, versuchen
  glosses: 'Q-you = Q-du | tr/Tadına = Geschmack-dessen-zu : Geschmack + dessen + zu'
  en: Anders als "wollen" braucht «want» vor einem weiteren Verb «to». Schnell gesprochen wird daraus "wanna".
  tr: Etwas probieren heißt "auf seinen Geschmack schauen". Die Speise selbst taucht nur als Besitzendung auf.
  es: «-lo» hängt sich an den Infinitiv. Bei etwas Weiblichem, etwa "la sopa", wird es zu "-la".
  de: Was du jemandem hinhältst, braucht im Deutschen kein Pronomen, die englische Zeile hat dagegen "it". «Mal» deutet an, dass ein Happen genügt.
  fr: «Goûter» steht ohne Objekt, wenn man das Essen vor sich hat. Als Nomen ist es der Nachmittagsimbiss der Kinder.
  it: Das Verb "assaggiare" steht für das Kosten von Speisen und Getränken. Vor «-lo» verliert es sein letztes e.
  pt: Ein offensichtliches "es" lässt man in Brasilien meist weg. «Provar» heißt auch anprobieren und beweisen.
  ja: Wer etwas anbietet, fragt einfach "probierst du?", statt "willst du?". «味見» schreibt sich "Geschmack" plus "sehen".
ate-too-much:
  from: 461ece
  labels: ich | essen | zu viel
  keywords: satt, voll, pappsatt, überessen, Bauch, Völlegefühl
  glosses: too = zu | have = habe
  en: «Ate» ist die unregelmäßige Vergangenheit von "eat". «Too» und «much» gehören zusammen wie "zu viel", allein hieße «too» hier "auch".
  tr: Das Übermaß steckt in «fazla». «Çok» allein kann "viel" oder "zu viel" heißen.
  es: «Demasiado» ist "zu viel" in einem Wort. Direkt nach dem Essen würde man in Spanien "he comido demasiado" sagen.
  de: Gesprochenes Deutsch erzählt meist im Perfekt, wo das Englische hier eine einfache Form nimmt. Die Menge steht zwischen «habe» und dem Partizip, wie im Französischen.
  fr: Kurze Mengenwörter wie «trop» stehen vor dem Partizip. So ergibt sich dieselbe Reihenfolge wie im Deutschen.
  it: «Troppo» heißt sowohl "zu" als auch "zu viel" und folgt auf das ganze Verb.
  pt: «Demais» folgt auf das Wort, zu dem es gehört. Es kann auch ein Lob sein, wie in "bom demais", richtig gut.
  ja: «-すぎた» kommt von einem Verb für "überschreiten". An einen Verbstamm gehängt, sagt es, dass du etwas übertrieben hast.
cook-tonight:
  from: cb2ccb
  labels: ich | kochen | dieser | Abend
  keywords: Abendessen, kochen, Küche, Abendbrot, Nachtessen, zubereiten
  glosses: me = ich | who = der | at-the = an-der | es/Esta = diese | es/noche = Nacht | pt/noite = Nacht
  en: «I'll» macht den Satz zum Angebot, "I'm cooking" wäre ein Plan. «Tonight» heißt "heute Abend" ebenso wie "heute Nacht".
  tr: Kochen heißt "das Essen machen". «Ben» steht direkt vor dem Verb, auf dem betonten Platz, und sagt, wer es übernimmt.
  es: Am Satzende betont «yo», dass du kochst und niemand sonst. Für heute Abend genügt das Präsens.
  de: Das Deutsche sagt «heute Abend», wo Türkisch und Französisch "diesen Abend" sagen und Spanisch "diese Nacht". "Heute Nacht" wäre bei uns zum Kochen zu spät.
  fr: Das Pronomen "je" wird normalerweise nicht betont. Wer sich anbietet, sagt darum «c'est moi qui», wörtlich "ich bin es, der".
  it: «Sta-» ist ein verkürztes "questa", diese. «Io» hinter dem Verb bedeutet "überlass das mir".
  pt: Heute Abend heißt "heute in der Nacht". «Noite» beginnt mit der Dämmerung, und meint so auch den Abend.
  ja: «私が» hebt hervor, dass du es übernimmst. «作る» heißt nur "machen", das Abendessen wird mitgedacht.
never-drink:
  from: f2249e
  labels: ich | nie | trinken | Alkohol
  keywords: alkoholfrei, nüchtern, abstinent, Bier, Wein, niemals
  en: «Never» steht vor dem Verb und braucht kein Hilfsverb "do". Schon "I don't drink" allein meint Alkohol.
  tr: «Hiç» und die Verneinung «-me-» ergeben hier zusammen "nie". «İçki» hat denselben Stamm wie das Verb.
  es: «Tomo», auch "ich nehme", ist in Lateinamerika das übliche "ich trinke", in Spanien sagt man "bebo". Steht «nunca» vorn, entfällt "no".
  de: «Nie» folgt auf das Verb, das an zweiter Stelle bleibt. Im Englischen, Spanischen und Portugiesischen steht es hier davor.
  fr: «Jamais» tritt an die Stelle von "pas" und bildet ein Paar mit «ne». Das Doppel-o von «alcool» ist ein einziges kurzes o.
  it: «Non» und «mai» umschließen das Verb und ergeben zusammen "nie". Wer keinen Alkohol trinkt, ist mit einem Wort "astemio".
  pt: «Nunca» vor dem Verb genügt als Verneinung. «Álcool» wird auf der ersten Silbe betont.
  ja: «お酒» ist jeder Alkohol, nicht nur Reiswein. «全く» und die verneinte Endung ergeben zusammen "nie".
more-bread:
  from: a896d7
  labels: ein wenig | mehr | Brot | bitte
  keywords: Nachschlag, Brotkorb, Brötchen, Semmel, mehr, Restaurant
  glosses: fr/Encore = noch | it/Ancora = noch | ja/もう = noch
  en: «Bread» ist nicht zählbar, darum steht «a little». Bei Brötchen hieße es "a few more".
  tr: «Biraz» ist «bir-» (ein) und «-az» (wenig) in einem Wort. Die Reihenfolge ist wie in "ein wenig mehr Brot".
  es: «Un poco» braucht vor einem Nomen «de», und «más» schiebt sich dazwischen.
  de: Nachschlag erbittet man mit «noch», wo Englisch und Spanisch "mehr" sagen. Französisch und Italienisch machen es wie wir.
  fr: «Encore» bittet wie unser "noch" um Nachschlag und steht vorn. Zwischen «un peu» und «pain» muss «de» stehen.
  it: «Po'» ist ein gekürztes "poco". Darum endet es auf einen Apostroph, nicht auf einen Akzent.
  pt: «Mais» eröffnet die Bitte, wie in "mais um", noch eins. «Pão» sprichst du durch die Nase.
  ja: «もう» heißt vor einer Menge "noch", in anderen Sätzen oft "schon". «パン» ist aus dem Portugiesischen entlehnt.
how-to-eat:
  from: 55ae7e
  labels: wie | man | essen | das
  keywords: Gericht, Tischmanieren, Etikette, Stäbchen, Spezialität, essen
  glosses: one = man
  en: Dieses «you» meint nicht das Gegenüber, sondern entspricht unserem "man".
  tr: 'Das «-n-» in «yenir» bildet das Passiv: Du fragst, wie das gegessen wird.'
  es: Mit «se» bleibt offen, wer isst, ähnlich wie "man". Der Akzent unterscheidet «cómo», wie, von "como", ich esse.
  de: Mit «man» hat das Deutsche ein eigenes Pronomen für alle und jeden. Das Englische sagt hier "du", das Türkische nimmt das Passiv.
  fr: Gefragt wird, wie es "sich isst". So spricht man im Französischen meist darüber, wie etwas üblicherweise gemacht wird.
  it: «Si» macht die Frage allgemein, wie unser "man". Es steht auch in "come si dice", wie sagt man.
  pt: «Como» heißt hier "wie", auch wenn es sich wie "ich esse" schreibt. Mit «se» isst niemand Bestimmtes.
  ja: «どうやって», "wie machend", fragt nach der Methode. Ohne Subjekt gilt die Frage für jeden.
pizza-to-go:
  from: 8e4f74
  labels: zwei | Pizzen | zum Mitnehmen
  keywords: Pizza, Pizzeria, außer Haus, abholen, bestellen, einpacken
  en: «To go» ist amerikanisch, das Gegenteil heißt "for here". In Großbritannien sagt man "to take away".
  tr: Essen zum Mitnehmen ist ein «paket», und «olsun» sagt, wie du es haben willst. Nach einer Zahl bleibt «pizza» im Singular.
  es: Das Essen ist "zum Tragen". Wenn du bleiben willst, sag "para comer aquí".
  de: Das Deutsche macht aus dem Verb ein Nomen, «Mitnehmen», und setzt einen Artikel davor. Spanisch und Französisch kommen mit dem bloßen Infinitiv nach der Präposition aus.
  fr: An der Theke wählst du zwischen «à emporter» und "sur place", an Ort und Stelle.
  it: 'Im Plural ändert "pizza" den letzten Vokal: «pizze». Man hört auch "da portare via", zum Wegtragen.'
  pt: In Brasilien bestellt man "für die Reise", in Portugal "para levar". «Duas» ist die weibliche Form von "dois".
  ja: «二枚» zählt flache Dinge, von Pizzen bis zu Fahrkarten. «持ち帰り» verbindet "tragen" und "heimgehen".
share-dessert:
  from: 1217ad
  labels: wir | teilen | ein | Nachtisch
  keywords: Dessert, Nachspeise, Süßes, Kuchen, Restaurant, gemeinsam
  en: Das «'s» ist hier kurz für "us", also genau unser "lass uns". «Dessert» hat ein Doppel-s, anders als "desert", die Wüste.
  tr: Die Endung «-alım» bedeutet "lass uns". «Tatlı» ist einfach das Adjektiv "süß", als Nomen gebraucht.
  es: 'Ein einziger Vokal macht den Vorschlag: "Compartimos" heißt "wir teilen", «compartamos» "lass uns teilen".'
  de: «Lass uns» entspricht genau dem englischen "let us", nur rückt das Vollverb ans Ende. Im Türkischen und Japanischen genügt dafür eine Verbendung.
  fr: Die Wir-Form ohne Pronomen bedeutet "lass uns". Das e vor «-ons» hält das g weich, wie in "Garage".
  it: «Dividiamo» heißt "wir teilen" und "lass uns teilen". Was gemeint ist, zeigen Ton und Situation.
  pt: «Vamos» vor einem Verb bedeutet "lass uns". Im Spanischen ist "sobremesa" nicht der Nachtisch, sondern das Plaudern nach dem Essen.
  ja: Die Endung «-よう» bedeutet "lass uns". «デザート» und «シェア» sind beide aus dem Englischen entlehnt.
rice-cold:
  from: e5e29c
  labels: mein | Reis | sein | kalt
  keywords: Beschwerde, aufwärmen, warm, lauwarm, Kellner, reklamieren
  en: «Rice» ist nicht zählbar, darum steht das Verb im Singular. Dasselbe Wort gilt für rohen und gekochten Reis.
  tr: Gekochter Reis heißt «pilav-», das rohe Korn "pirinç". Die Endung «-ım» bedeutet "mein".
  es: «Está» beschreibt den Zustand, in dem der Reis gerade ist. "Es frío" klänge nach einem Gericht, das kalt sein soll.
  de: Der Satz deckt sich Wort für Wort mit dem englischen. «Reis» gilt roh wie gekocht, Türkisch und Japanisch unterscheiden das.
  fr: «Mon» richtet sich nach dem männlichen «riz», egal wer spricht. Die letzten Buchstaben von «riz» und «froid» sind stumm.
  it: 'Das Italienische setzt vor das Possessivpronomen meist einen Artikel: "der mein Reis".'
  pt: Kalt gewordenes Essen ist «frio», absichtlich gekühltes "gelado". In Portugal beginnt der Satz mit "o meu".
  ja: «冷めています» ist ein Verb für etwas Heißes, das kalt geworden ist. «ご飯» ist gekochter Reis und auch jede Mahlzeit.
smells-good:
  from: 4de98d
  labels: das | riechen | gut
  keywords: Duft, duften, Geruch, lecker, Aroma, Kompliment
  glosses: what = welch | pt/cheiro = Geruch | ja/匂い = Geruch
  en: Nach "smell" im Sinn von "einen Geruch haben" steht ein Adjektiv. Darum heißt es «good» und nicht "well", das Adverb.
  tr: Lass «güzel» nicht weg, denn «kokuyor» allein heißt meist, dass etwas stinkt.
  es: «Rico» heißt bei Menschen "reich" und bei Essen "lecker". «Huele» kommt von "oler" und bekommt ein stummes h.
  de: Das Deutsche sagt es mit dem Verb «riecht». Italienisch, Portugiesisch und Japanisch nehmen hier ein Nomen, etwa "guter Duft".
  fr: «Sent» kommt von "sentir", das auch "fühlen" heißt. Für "gut riechen" folgt «bon», nicht "bien".
  it: 'Das Italienische nimmt hier einen Ausruf mit einem Nomen: "Was für ein guter Duft!" «Profumo» passt zur Soße wie zum Parfüm.'
  pt: «Que» und ein Nomen ergeben einen Ausruf ohne Verb und Artikel. Das Adjektiv steht am Schluss.
  ja: Ein Adjektiv und ein Nomen sind schon der ganze Satz. Für schlechten Geruch gibt es ein eigenes Wort, "kusai".
already-eaten:
  from: acbf6f
  labels: du | essen | schon
  keywords: Mittagessen, Abendessen, Mahlzeit, Hunger, bereits, essen
  glosses: have = hast
  en: «Already» deutet an, dass du mit einem Ja rechnest. Mit "yet" ist die Frage neutral. Beides heißt bei uns "schon".
  tr: Eine Mahlzeit einnehmen heißt "Essen essen". In der Vergangenheit bleibt "du" am Verb, und «mi» folgt ohne Endung.
  es: Lateinamerika nimmt hier die einfache Vergangenheit, Spanien sagt "¿ya has comido?". In Mexiko und Spanien ist oft das Mittagessen gemeint.
  de: «Schon» passt, ob du ein Ja erwartest oder nicht. Das Englische unterscheidet hier das erwartungsvolle "already" vom neutralen "yet".
  fr: «Déjà» steht zwischen Hilfsverb und Partizip. Nennst du am Ende ein Gericht, kann es auch "schon einmal" heißen.
  it: «Già» steht zwischen Hilfsverb und Partizip. Das h von «hai» ist stumm, das Wort klingt etwa wie "Ei".
  pt: «Já» mit der einfachen Vergangenheit ergibt "hast schon gegessen". Zum Bejahen genügt ein «já».
  ja: «ご飯», wörtlich gekochter Reis, steht für jede Mahlzeit. Hast du noch nicht gegessen, antworte "mada", noch nicht.
which-wine:
  from: 2d8475
  labels: welcher | Wein | sein | süß | mehr
  keywords: trocken, lieblich, halbtrocken, vergleichen, Flasche, Weinkarte
  glosses: which-of-two = welcher
  en: Kurze Adjektive steigert man meist wie bei uns mit «-er», lange mit "more". «Which» setzt eine kleine Auswahl voraus.
  tr: «Daha» vor dem Adjektiv bildet den Komparativ. Weil schon «hangi» fragt, ist keine Fragepartikel nötig.
  es: «Qué» ist vor einem Nomen das übliche "welcher". In weiten Teilen Lateinamerikas sagt man auch "cuál vino".
  de: Das Deutsche steigert mit «-er», egal wie lang das Adjektiv ist. Türkisch und die romanischen Sprachen setzen ein Wort für "mehr" davor.
  fr: Das Französische fragt hier auch bei zwei Weinen nach "dem süßesten". «Doux» heißt beim Wein süß, sonst weich oder sanft.
  it: Das Adjektiv bleibt, wie es ist, gesteigert wird mit «più». Das Gegenteil von «dolce» ist beim Wein "secco".
  pt: «Mais» bildet den Komparativ. Auf brasilianischen Etiketten steht bei süßem Tafelwein "suave".
  ja: Adjektive haben keine Steigerungsform. «どちら» stellt zwei zur Wahl, und dadurch heißt «甘い» "süßer".
glass-red-wine:
  from: 87d44e
  labels: ein | Glas | rot | Wein | bitte
  keywords: bestellen, Getränk, Bar, Alkohol, Achterl, Schoppen
  en: Anders als im Deutschen muss «of» das Glas mit seinem Inhalt verbinden. Ein "wine glass" ist dagegen das Weinglas.
  tr: Das Maß steht wie im Deutschen direkt vor dem Getränk. Ein «kadeh» ist für Wein, Wasser und Tee kommen im "bardak".
  es: Rotwein ist «tinto», "gefärbt", nicht "rojo", und die Farbe folgt dem Nomen. Eine «copa» hat einen Stiel, ein "vaso" nicht.
  de: Farbe und Getränk werden ein Wort, «Rotwein». Es folgt direkt auf «Glas», wo Englisch und die romanischen Sprachen ein "von" brauchen.
  fr: Farben folgen dem Nomen, darum steht «rouge» hinter «vin». Im Café genügt "un verre de rouge".
  it: Die Farbe «rosso» folgt dem Wein. Ein «calice» ist ein Glas mit Stiel, das allgemeine Wort ist "bicchiere".
  pt: Rotwein ist «tinto», nicht "vermelho", und die Farbe steht hinten. In Portugal bestellst du eher "um copo" als «uma taça».
  ja: Erst kommt das Getränk, dann die Menge. «一杯» ist "eins" plus das Zählwort für Gläser, Tassen und Schalen.
good-but-salty:
  from: e8f752
  labels: sein (gut) | gut | aber | sein (salzig) | sehr | salzig
  keywords: Salz, versalzen, Geschmack, schmecken, gewürzt
  glosses: es/Está = ist | es/está = ist | fr/est = ist | it/È = ist | it/è = ist | pt/Está = ist | pt/está = ist
  en: «But» eröffnet nach einem Komma den zweiten Teilsatz. Das zweite «it's» kannst du weglassen, ohne dass sich der Sinn ändert.
  tr: «Ama» verbindet zwei Teilsätze, und keiner braucht ein Wort für "ist". «Tuzlu» ist «tuz-», Salz, plus «-lu», mit.
  es: «Pero» entspricht "aber", "sino" dagegen "sondern". In beiden Teilsätzen steht «está», weil es um den Geschmack dieser Portion geht.
  de: Nach «aber» muss «es ist» nicht wiederholt werden. Zwischen "aber" und "sondern" unterscheidet auch das Spanische, das Englische nicht.
  fr: Ein «c'est» genügt für beide Seiten von «mais». «Salé» hat zwei Silben, anders als "sale", schmutzig.
  it: «Ma» eröffnet den zweiten Teilsatz, gesprochen hört man auch "però". Keines der beiden «è» braucht ein "es".
  pt: «Mas» eröffnet den zweiten Teilsatz. Viele in Brasilien sprechen es genau wie "mais", mehr.
  ja: «けど», "aber", schließt hier den ersten Teilsatz ab, statt den zweiten zu eröffnen. Die Pause kommt also danach.
