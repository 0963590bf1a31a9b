headache:
  from: cee2e8
  labels: ich | haben | Kopf | Schmerz
  keywords: Kopfweh, Migräne, Schmerzmittel, Aspirin, Tablette, Schädel
  glosses: at = an | it/Ho = ich-habe
  en: Wie wir verbindet das Englische Körperteil und Schmerz zu einem Nomen. Es steht aber im Singular und wird mit «a» gezählt.
  tr: Der Kopf ist das Subjekt. Du kommst nur als Endung «-ım» vor, "mein".
  es: Wie in "mir tut der Kopf weh" sagt schon «me», wessen Kopf es ist. Darum steht «la» und nicht "mein".
  de: Ein Wort verbindet «Kopf-» und «-schmerzen», und zwar im Plural. Französisch, Italienisch und Portugiesisch nennen erst den Schmerz, dann den Kopf.
  fr: Im Französischen hat man "Schmerz am Kopf". Nach diesem Muster nennst du auch Schmerzen an anderen Körperteilen.
  it: Erst kommt der Schmerz, dann ergänzt «di», wo er sitzt.
  pt: Mit «estou com», "ich bin mit", nennt man in Brasilien üblicherweise ein Symptom.
  ja: «痛い» ist ein Adjektiv und heißt schon "ist schmerzhaft". «です» macht den Satz hier nur höflich.
need-doctor:
  from: d49ecc
  labels: ich | brauchen | ein | Arzt
  keywords: Doktor, Ärztin, Hausarzt, Praxis, krank, ärztliche Hilfe
  glosses: 'have = habe | by = von | fr/besoin = Bedarf | it/bisogno = Bedarf | tr/ihtiyacım = Bedarf-mein : Bedarf + mein'
  en: «Need» nimmt sein Objekt direkt, wie "brauchen". «Doctor» ist das normale Wort für Arzt und Ärztin.
  tr: Das Türkische sagt, dass dein Bedarf existiert. Was du brauchst, trägt die Dativendung «-a».
  es: «Médico» nennt den Beruf. Als Anrede sagst du "doctor" oder "doctora".
  de: Das Deutsche trennt den Beruf «Arzt» vom Titel "Doktor". Englisch und Türkisch nehmen im Alltag ein Wort für beides.
  fr: Im Französischen "hat man Bedarf" an etwas. «Médecin» ist der Arzt, die Medizin als Fach heißt "médecine".
  it: «Bisogno» ist ein Nomen und stützt sich darum auf «ho», ich habe. Man hört auch "mi serve un medico".
  pt: «Preciso» verlangt vor einem Nomen «de». Vor einem Verb lässt man es in Brasilien meist weg.
  ja: Du sagst, dass ein Arzt dich untersuchen soll, mit «-たい» für den Wunsch. Das wörtliche "isha ga hitsuyō desu" klingt steifer.
not-feel-well:
  from: ea7e4e
  labels: ich | nicht | sich fühlen | wohl
  keywords: krank, unwohl, schlecht, übel, elend, nicht gut
  glosses: pt:feeling = fühlend | fr/sens = fühle
  en: «Well» ist hier ein Adjektiv und heißt "gesund". «Feel» braucht kein "mich".
  tr: «Kendimi» entspricht dem "mich" in "ich fühle mich". Das "nicht" ist das kleine «-mi-» mitten im Verb.
  es: «Me siento» kann "ich fühle mich" oder "ich setze mich" heißen. Neben «bien» geht es ums Befinden.
  de: Das Verb braucht «mich», wie in den romanischen Sprachen und anders als im Englischen. «Nicht» folgt erst nach beiden.
  fr: «Ne» und «pas» umschließen Pronomen und Verb. Ohne «me» heißt das Verb oft "riechen".
  it: Lass «mi» nicht weg. "Non sento bene" heißt "ich höre nicht gut".
  pt: Für das Befinden in diesem Moment nimmt man in Brasilien die Verlaufsform. In Portugal sagt man "não me sinto bem".
  ja: Das Gefühl ist das Subjekt, und es ist nicht gut. Das Adjektiv "ii" wird vor «-ない» zu «よく-».
where-hurts:
  from: 3e535d
  labels: wo | wehtun | Ihnen
  keywords: Schmerzen, schmerzen, wehtun, Arzt, Verletzung, Stelle
  glosses: your = Ihr | to-you = Ihnen | fr/vous = Sie
  en: Der Patient wird nicht erwähnt. «It» steht wie unser "es" für den Körperteil, der gerade wehtut.
  tr: 'Das Fragewort bekommt die Endung für "Ihr". Der Arzt fragt also: "Ihr Wo schmerzt?"'
  es: Der Schmerz widerfährt dir, und «le» ist das höfliche "Ihnen". Ein Kind fragt man "¿dónde te duele?".
  de: '"Wehtun" wird in «tut» und «weh» getrennt, zweiteilig ist auch das italienische "fa male". Das Portugiesische kommt ohne ein «es» aus.'
  fr: Der Patient ist das Subjekt und "hat" den Schmerz. Antworte mit "j'ai mal ici" und zeig auf die Stelle.
  it: Wehtun besteht wie bei uns aus zwei Teilen, «fa male». «Le» ist das höfliche "Ihnen" und wird oft kleingeschrieben.
  pt: Zwei Wörter genügen, denn «dói» braucht kein Subjekt. Zeig auf die Stelle und antworte "dói aqui".
  ja: '«どこ» ist hier als Subjekt gekennzeichnet. Die Frage lautet also: "Welche Stelle ist schmerzhaft?"'
pharmacy-open:
  from: 651186
  labels: sein | die | Apotheke | geöffnet
  keywords: offen, Öffnungszeiten, Notdienst, Medikamente, geschlossen, Drogerie
  glosses: it = sie
  en: Für die Frage rückt «is» nach vorn. In den USA sagt man auch "drugstore", in Großbritannien "chemist's".
  tr: «Mı» macht aus der Aussage eine Frage. Nach Ladenschluss suchst du die "nöbetçi eczane", die Notdienstapotheke.
  es: Geöffnet sein ist ein vorübergehender Zustand, darum steht «está». «Abierta» ist weiblich wie das Nomen dahinter.
  de: Mit «Apotheke» geht das Deutsche einen eigenen Weg. Englisch und die romanischen Sprachen nehmen das Wort, das wir als "Pharmazie" kennen.
  fr: Die förmliche Frage nennt erst das Subjekt und greift es hinter dem Verb mit «elle» wieder auf.
  it: Die Wörter stehen wie in der Aussage, die Frage zeigt sich nur in der Satzmelodie. Betone bei «farmacia» das i.
  pt: Das erste Wort, «a», ist der Artikel "die". An vielen Apotheken in Brasilien steht "drogaria".
  ja: «開いています» ist eine Verbform. Sie sagt, dass der Laden aufgemacht hat und noch offen ist.
son-fever:
  from: 4d0064
  labels: mein | Sohn | haben | Fieber
  keywords: Temperatur, Kind, krank, Grippe, Junge, fiebrig
  glosses: the = das
  en: Anders als bei uns steht vor dem Fieber der Artikel «a». In Großbritannien hört man oft "has a temperature".
  tr: Das Türkische sagt "meines Sohnes Fieber existiert". "Ateş" heißt sowohl "Fieber" als auch "Feuer".
  es: «Fiebre» steht nach «tiene» ohne Artikel, wie bei uns. Bei einer Tochter ändert sich nur «hijo» zu "hija".
  de: «Fieber» steht ohne Artikel, wie im Spanischen. Englisch, Französisch und Italienisch setzen hier jeweils eine andere Art von Artikel davor.
  fr: «De la» heißt "etwas", als gäbe es Fieber in Mengen. In «fils» ist das l stumm, das s hört man.
  it: Das Fieber bekommt einen Artikel. «Mio» hat sonst auch einen, aber meist nicht vor einem Verwandtschaftswort im Singular.
  pt: Bei einem vorübergehenden Symptom sagt man wörtlich "er ist mit Fieber". In Portugal sagt man auch "o meu filho tem febre".
  ja: Das bloße «息子» versteht man als den eigenen Sohn. Der von anderen heißt "musuko-san".
caught-cold:
  from: 9fe906
  labels: ich | sich holen | eine | Erkältung
  keywords: Erkältung, Schnupfen, Grippe, krank, niesen, verkühlt
  glosses: 'en:caught = fing | have = habe | the = die | tr/Soğuk = Kälte | pt/Peguei = ich-fing : fangen + ich'
  en: Mit «a» ist «cold» die Krankheit, und man "fängt" sie. "I got cold" hieße nur, dass dir kalt wurde.
  tr: Man "nimmt Kälte", mit demselben «soğuk» wie beim Wetter. Bei Schnupfen sagt man "nezle oldum".
  es: Ein reflexives Verb, "resfriarse", entspricht genau "sich erkälten". Die Krankheit selbst ist "un resfriado".
  de: Mit «erkältet» genügt ein reflexives Verb, wie im Spanischen. In den übrigen Zeilen "fängt", "nimmt" oder "zieht" man die Erkältung.
  fr: Mit demselben Verb fängt man einen Ball. «Rhume» ist der Schnupfen, kein Rheuma.
  it: Im Italienischen nimmt man meist "die" Erkältung, mit «il». In «raffreddore» steckt "freddo", kalt.
  pt: Mit «peguei» erwischt man in Brasilien auch den Bus. In Portugal heißt die Erkältung "uma constipação".
  ja: Im Japanischen "zieht" man eine Erkältung. «風邪» klingt genau wie das Wort für "Wind".
make-appointment:
  from: c8e60f
  labels: ich | wollen | vereinbaren | ein | Termin
  keywords: vereinbaren, Arzttermin, Zahnarzt, Praxis, Sprechstunde, ausmachen
  glosses: request = erbitten | an = einen
  en: Vor einem Vokallaut wird der Artikel zu «an». Du kannst "to make" ergänzen, aber das Vereinbaren wird mitgedacht.
  tr: Einen Termin "nimmt" man. «Randevu» ist das französische "rendez-vous" in türkischer Schreibung.
  es: Eine «cita» kann ein Arzttermin oder ein Rendezvous sein. In Argentinien bittet man um "un turno".
  de: Ein «Termin» ist im Deutschen etwas Sachliches. Das Wort der türkischen, spanischen, französischen und italienischen Zeile kann auch ein Date meinen.
  fr: «Prendre rendez-vous» ist eine feste Wendung ohne Artikel. Anders als unser Rendezvous ist hier nichts Romantisches gemeint.
  it: «Vorrei» kann das Nomen direkt nehmen. Willst du das Vereinbaren aussprechen, setze "prendere" oder "fissare" hinter «vorrei».
  pt: Ein Besuch beim Arzt oder Zahnarzt ist eine «consulta», und man "markiert" sie, wie im Kalender.
  ja: Der Satz bleibt mit «が», "aber", offen. Das mildert die Bitte und überlässt dem Empfang das Weitere.
am-pregnant:
  from: 874828
  labels: ich | sein | schwanger
  keywords: Schwangerschaft, Baby, Kind erwarten, werdende Mutter, Frauenarzt
  en: «Pregnant» ist das sachliche Wort für die Arztpraxis und heißt hier nicht "prägnant". Sanfter klingt "I'm expecting".
  tr: Die Endung «-yim» macht aus dem Adjektiv einen ganzen Satz. Ihr y trennt zwei Vokale.
  es: Für den vorübergehenden Zustand «embarazada» steht «estoy», nicht "soy".
  de: «Schwanger» bleibt nach «bin» ohne Endung. In den romanischen Sprachen steht hier die weibliche Form.
  fr: «Enceinte» ist auch ein Nomen und heißt dann "Umfriedung" oder "Lautsprecher". Nach «je suis» bedeutet es "schwanger".
  it: «Incinta» schreibt man in einem Wort. Zärtlicher ist "sono in dolce attesa", ich bin in süßer Erwartung.
  pt: «Grávida» kommt vom lateinischen Wort für "schwer". Auf Schildern für Vorrangplätze steht "gestante".
  ja: Das Japanische nimmt ein Verb, "schwanger werden". «-います» sagt, dass das Ergebnis noch gilt.
take-medication:
  from: 61b07f
  labels: Sie | nehmen | irgendein | Medikament
  keywords: Tabletten, Pillen, Arznei, Medizin, einnehmen, Rezept
  glosses: fr:some = einige | it:some = manches | fr/médicaments = Medikamente
  en: Das einfache Präsens fragt nach einer Gewohnheit. In einer offenen Frage steht «any» statt "some".
  tr: Regelmäßige Medikamente "benutzt" man. Der bloße Singular «ilaç» deckt schon jede Art und Anzahl ab.
  es: «Algún» ist "alguno", vor einem männlichen Nomen gekürzt. «Toma» ist die Form für das höfliche "usted".
  de: Der bloße Plural «Medikamente» genügt. Englisch und die romanischen Sprachen setzen hier ein Wort wie "irgendein" oder einen Artikel davor.
  fr: Ein französisches Nomen steht selten allein, darum steht hier «des». Es ist der unbestimmte Artikel im Plural, den wir nicht haben.
  it: Auf «qualche» folgt der Singular, auch wenn mehrere Medikamente gemeint sind.
  pt: «Remédio» ist das Alltagswort für jedes Medikament, auch für verschreibungspflichtige.
  ja: Im Japanischen "trinkt" man Medizin, sogar Tabletten. «-でいます» fragt nach einer laufenden Gewohnheit.
twice-a-day:
  from: 9bc1c4
  labels: nehmen | es | zwei | Mal | pro | Tag
  keywords: täglich, Dosis, Dosierung, Tabletten, einnehmen, wie oft
  glosses: time = Mal | en/Take = nehmen-Sie | tr/alın = nehmen-Sie | es/Tómelo = nehmen-Sie-es | fr/Prenez = nehmen-Sie | it/prenda = nehmen-Sie | pt/Tome = nehmen-Sie
  en: «Twice» ist wie "zweimal" ein einziges Wort, und «a» heißt hier "pro".
  tr: Das Türkische beginnt mit dem Zeitraum, «günde», am Tag. Dann kommt die Anzahl und zuletzt das Verb.
  es: «-lo» hängt sich an die Befehlsform. Die braucht dann einen Akzent, um ihre Betonung zu behalten.
  de: «-mal» wächst mit der Zahl zu einem Wort zusammen. Türkisch und die romanischen Sprachen schreiben hier zwei Wörter.
  fr: Im bejahten Befehl folgt «le» dem Verb mit Bindestrich. «Fois» endet auch im Singular auf s.
  it: 'Bei der höflichen Befehlsform steht «lo» vor dem Verb. In der Du-Form hängt es hinten an: "prendilo".'
  pt: Die Zahl Zwei hat eine weibliche Form, «duas», passend zu «vezes». Das Medikament bleibt ungenannt.
  ja: 'Der Zeitraum kommt vor der Anzahl: "an einem Tag zweimal". «-回» ist das Zählwort für Male.'
something-for-cough:
  from: bd1ff1
  labels: etwas | gegen | der | Husten | bitte
  keywords: Hustensaft, Apotheke, Medizin, Halsschmerzen, Hustenmittel, Erkältung
  glosses: tr:a = eine | if-it-pleases-you = wenn-es-gefällt | en/for = für | tr/için = für | es/para = für | fr/pour = für | it/per = für | pt/para = für
  en: Das Mittel ist hier nicht "gegen", sondern «for», für den Husten. «Cough» endet auf einen f-Laut und reimt sich auf "off".
  tr: «İçin», "für", folgt seinem Nomen. «Bir şey» schreibt man getrennt.
  es: Ein allgemein genanntes Symptom bekommt den Artikel, darum heißt es «la tos».
  de: Im Deutschen wirkt das Mittel «gegen» den Husten. Die türkische, die englische und die romanischen Zeilen sagen "für".
  fr: Das x von «toux» ist stumm. Das Wort klingt darum genau wie "tout", alles.
  it: In der Apotheke fragt man vielleicht, ob die «tosse» "secca" ist, trocken, oder "grassa", wörtlich "fett".
  pt: In Brasilien steht die Beschwerde oft ohne Artikel. Gesprochen schrumpft «para» zu "pra", und statt «algo» hört man oft "alguma coisa".
  ja: Du bittest um "irgendetwas, Medizin des Hustens", und «何か» überlässt die Wahl der Apotheke. Das Mittel selbst heißt "sekidome", Hustenstopper.
cannot-sleep:
  from: 5ffe08
  labels: ich | können | nicht | schlafen | in | Nacht
  keywords: Schlaflosigkeit, wach, einschlafen, Jetlag, müde, Schlafstörung
  glosses: the = die | at-the = in-der
  en: «At night» steht ohne Artikel, obwohl es "in the morning" heißt.
  tr: Für "können" steht vor der Verneinung «-mı-» nur das kurze «-ya-». Die Endung von «geceleri» bedeutet Nacht für Nacht, wie "nachts".
  es: «De noche», wörtlich "von Nacht", heißt "nachts". "Por la noche" geht auch.
  de: Ein «-s» macht aus der Nacht ein Adverb, wo Englisch, Spanisch, Italienisch und Portugiesisch hier eine Präposition haben. «Kann» schickt das zweite Verb ans Ende.
  fr: «La nuit» heißt ganz ohne Präposition "nachts". Wer es vergeblich versucht, sagt auch "je n'arrive pas à dormir".
  it: «Non riesco» heißt, dass du es versuchst und nicht schaffst. "Non posso" klänge, als ob etwas es verhindert oder verbietet.
  pt: «Consigo» ist "können" im Sinn von "es schaffen". Der Akzent auf «à» zeigt, dass Präposition und Artikel verschmolzen sind.
  ja: Eine Silbe, «-れ-», ergänzt "können". "Nemurimasen" hieße nur, dass du nicht schläfst.
feel-better:
  from: a855d8
  labels: ich | sich fühlen | besser | heute
  keywords: Besserung, erholt, gesund, genesen, wieder fit, fühlen
  glosses: feeling = fühlend | fr/sens = fühle
  en: «Better» ist wie "besser" eine unregelmäßige Steigerung, hier von "well". Es kann "auf dem Weg der Besserung" oder "ganz gesund" heißen.
  tr: Ein eigenes Wort für "besser" gibt es nicht. «Daha», mehr, tritt einfach vor «iyi».
  es: In «mejor» steckt die Steigerung schon, darum steht kein "más" davor.
  de: Im Deutschen «geht es» einem besser, die Person steht im Dativ. Im Englischen, Türkischen und in den romanischen Zeilen ist sie das Subjekt.
  fr: «Mieux» ist die Steigerung des Adverbs "bien". Das andere "besser", "meilleur", gehört zu "bon" und passt hier nicht.
  it: Fürs Befinden steht das Verb "stare", wie in "come stai?". "Mi sento meglio" geht auch.
  pt: In Brasilien steht «me» zwischen Hilfsverb und Vollverb. Gesprochen schrumpft «estou» oft zu "tô".
  ja: Adjektive haben keine Steigerungsform. Die Besserung zeigt stattdessen «よくなった», "ist gut geworden".
twisted-ankle:
  from: 1d951f
  labels: ich | verstauchen | mein | der | Knöchel
  keywords: umgeknickt, Verstauchung, Fuß, Verletzung, geschwollen, Sprunggelenk
  glosses: en:twisted = verdrehte
  en: Statt "mir den Knöchel" sagt das Englische "meinen Knöchel", mit «my». "The ankle" ließe offen, wessen Knöchel es ist.
  tr: Der Knöchel ist das "Fußgelenk", und "bilek" allein meint meist das Handgelenk. Sein k wird vor der Endung für "mein" zu ğ.
  es: Wie unser "mir" zeigt «me», wessen Knöchel es ist. Darum genügt der Artikel «el».
  de: «Mir» nennt den Besitzer, und der Knöchel hat nur den Artikel, wie im Spanischen und Französischen. Das Englische sagt hier "mein".
  fr: Ein reflexives Verb bildet die Vergangenheit mit «suis», nicht mit "haben". «Tordu» bleibt bei einer Frau gleich, weil das Objekt folgt.
  it: «Mi» ersetzt wie bei uns das "mein", macht aber «sono» statt "ho" zum Hilfsverb. Eine Frau sagt meist "slogata".
  pt: Der Artikel «o» genügt, denn man geht vom eigenen Knöchel aus. Viele sagen einfach "torci o pé", den Fuß.
  ja: Der Knöchel ist der "Hals des Fußes". Ebenso heißt das Handgelenk "tekubi", Hals der Hand.
breathe-deeply:
  from: 0074eb
  labels: atmen | tief
  keywords: einatmen, durchatmen, Luft holen, Lunge, Untersuchung, Atemzug
  glosses: en/Breathe = atmen-Sie | tr/alın = nehmen-Sie | es/Respire = atmen-Sie | fr/Respirez = atmen-Sie | it/Respiri = atmen-Sie | pt/Respire = atmen-Sie
  en: Das Verb «breathe» hat einen langen Vokal und ein e am Ende. Das Nomen "breath", Atem, hat beides nicht.
  tr: Atmen heißt "Atem nehmen", und «derin» steht davor. Die Endung «-ın» macht die Aufforderung höflich.
  es: Das Adjektiv «hondo» dient hier unverändert als Adverb, wie "tief". In Lateinamerika ist auch "respire profundo" üblich.
  de: Das abgetrennte «ein» nennt die Richtung des Atems. Englisch und die romanischen Sprachen sagen hier nur "atmen".
  fr: Die Endung «-ment» macht aus dem Adjektiv ein Adverb. In der Praxis hörst du auch "respirez à fond".
  it: Die höfliche Befehlsform endet bei diesem Verb auf «-i». Zu Freunden oder Kindern sagst du "respira".
  pt: «Fundo» braucht keine Adverbendung. Mit demselben Satz beruhigt man auch jemanden.
  ja: '«深呼吸» ist ein Nomen aus drei Zeichen: "tief", "ausatmen" und "einatmen". «して», machen, macht es zum Verb.'
is-serious:
  from: ef4803
  labels: sein | es | schlimm
  keywords: ernst, gefährlich, schwer, Diagnose, besorgt, bedenklich
  glosses: a = eine | en/serious = ernst | tr/Ciddi = ernst
  en: «Serious» heißt hier "ernst", nicht "seriös". Bei einer Krankheit bedeutet es gefährlich, bei einem Menschen, dass er nicht scherzt.
  tr: 'Das Türkische fragt: "Eine ernste Sache?" "Ciddi mi?" allein ist oft nur ein überraschtes "Im Ernst?".'
  es: «Es grave» meint die Krankheit. "Está grave" sagt, dass der Patient in ernstem Zustand ist.
  de: Das Deutsche braucht «es» als Subjekt, Spanisch und Italienisch nicht. Wo wir «schlimm» sagen, nehmen die romanischen Zeilen "grave", schwerwiegend.
  fr: Die steigende Stimme macht die Frage. Du hoffst auf "ce n'est pas grave", was auch "macht nichts" heißt.
  it: «Grave» ist ein Alltagswort, anders als unser "gravierend". Der Akzent unterscheidet «è», ist, von "e", und.
  pt: Mit «grave» liegst du richtig, denn "é sério?" heißt meist "Ist das dein Ernst?".
  ja: Eine ernste Krankheit ist wie bei uns eine "schwere". Ein leichter Fall heißt "keishō".
without-prescription:
  from: 9b11dd
  labels: ich | nicht | haben | Rezept
  keywords: Apotheke, rezeptfrei, Medikament, Verschreibung, verschreibungspflichtig
  glosses: the = das | it/ho = ich-habe
  en: Ein Wort wie "kein" steht hier nicht, «a» bleibt nach der Verneinung erhalten. Rezeptfreies gibt es "over the counter".
  tr: «Yok» ist ein einziges Wort für "gibt es nicht". Mit «-m», mein, am Nomen sagt es, dass du keins hast.
  es: «Receta» ist wie "Rezept" beides, vom Arzt und fürs Kochen. Nach «no tengo» braucht es keinen Artikel.
  de: «Kein» vereint "nicht" und "ein". Ein «Rezept» kommt vom Arzt oder aus dem Kochbuch, was Englisch und Französisch trennen.
  fr: Wegen der Verneinung steht hier «d'» statt "une". Das Rezept vom Arzt ist eine «ordonnance», eine Verordnung.
  it: Das Italienische sagt «la ricetta», nämlich das für dieses Medikament. Dasselbe Wort meint auch das Kochrezept.
  pt: «Receita» heißt auch "Kochrezept" und "Einnahmen". Im Zweifel sagst du "receita médica".
  ja: Für "dabeihaben" steht das Verb "halten". In verneinten Sätzen ersetzt «は» oft die Objektpartikel.
quit-smoking:
  from: 83297b
  labels: ich | aufhören | rauchen
  keywords: Zigaretten, Nichtraucher, Tabak, aufgeben, Raucher, abgewöhnen
  glosses: have = habe | es:I-quit = ich-ließ | en/quit = hörte-auf | ja/やめた = hörte-auf
  en: «Quit» lautet in Vergangenheit und Gegenwart gleich. Das Verb für die Gewohnheit, die man aufgibt, bekommt «-ing».
  tr: Du lässt die Zigarette hinter dir, ein Verb für rauchen ist darum unnötig. Braucht man eins, so "trinkt" man Zigaretten.
  es: «Dejé» allein heißt "ich ließ". Mit «de» und einem Verb heißt es "ich habe aufgehört".
  de: Mit «auf-» bekommt "hören" einen ganz neuen Sinn. Verbunden wird mit «zu», in den romanischen Sprachen mit "von".
  fr: «De» verbindet wie unser "zu" das Aufhören mit dem nächsten Verb. "Quitter" heißt dagegen Orte oder Menschen verlassen.
  it: «Smesso» ist das unregelmäßige Partizip von "smettere", aufhören. Das nächste Verb folgt mit «di».
  pt: Auf die Präposition kommt es an. Mit "para" statt «de» hättest du angehalten, um zu rauchen.
  ja: Du gibst die Sache auf, nicht die Handlung. «タバコ», aus dem Portugiesischen entlehnt, ist das übliche Wort für Zigaretten.
should-rest:
  from: 949e22
  labels: du | sollen | sich ausruhen
  keywords: erholen, hinlegen, schonen, Ruhe, Ratschlag, entspannen
  glosses: yourself = dich | en/should = solltest | fr/devrais = solltest | fr/reposer = ausruhen | pt/deveria = solltest
  en: «Should» gibt wie "solltest" einen Rat, und das nächste Verb folgt ohne "to". «Rest» braucht kein "dich".
  tr: Ein Wort reiht «dinlen-» (ausruhen), «-meli-» (sollen) und «-sin» (du).
  es: «Descansar» ist "cansar", ermüden, rückgängig gemacht durch «des-». «Deberías» ist ein abgemildertes "du musst".
  de: Im Deutschen ruht man sich aus, mit «dich», wie im Französischen und Italienischen. Englisch, Spanisch und Portugiesisch brauchen hier kein Reflexivpronomen.
  fr: «Te reposer» ist reflexiv wie "dich ausruhen". Das Verb "rester" heißt dagegen nicht "rasten", sondern "bleiben".
  it: Der Konditional macht aus "müssen" ein "sollen". «-ti», dich, hängt sich an den Infinitiv.
  pt: «Deveria» ist der Konditional von "müssen". Im Gespräch wird es oft durch "devia" ersetzt.
  ja: 'Dieser Rat ist als Vergleich gebaut: "Die Seite, auf der du geruht hast, ist gut." Das Verb steht in der Vergangenheit, obwohl die Ruhe erst kommt.'
threw-up:
  from: f46fb4
  labels: ich | erbrechen | dieser | Morgen
  keywords: übergeben, Übelkeit, übel, kotzen, Magen, Lebensmittelvergiftung
  glosses: have = habe
  en: «Threw up», "warf hoch", ist eine Bedeutung in zwei Wörtern. "Vomited" klingt medizinischer.
  tr: Achte auf die Vokale von «kustum». Mit Punkten heißt "küstüm" "ich war beleidigt".
  es: «Mañana» allein meint den nächsten Tag, nach «esta» die Tageszeit, wie bei uns "morgen" und "Morgen". In Spanien sagt man für heute früh "he vomitado".
  de: Das Deutsche sagt «heute früh», ähnlich wie das Portugiesische. Englisch, Türkisch, Spanisch und Französisch sagen "diesen Morgen".
  fr: «Vomi» ist das normale Wort, zu Hause wie beim Arzt. Die Vergangenheit wird mit «ai», habe, gebildet.
  it: «Sta-» ist ein gekürztes "diese", mit dem Nomen verschmolzen. Es steckt auch in "stasera", heute Abend.
  pt: In Brasilien sagt man «hoje de manhã», fast wie "heute Morgen". "Esta manhã" klingt dort förmlicher.
  ja: «今朝» schreibt sich "jetzt" plus "Morgen", hat aber die Sonderlesung "kesa". Es braucht keine Partikel.
feel-dizzy:
  from: 628259
  labels: ich | sich fühlen | schwindelig
  keywords: Schwindel, schwindlig, benommen, Kreislauf, ohnmächtig, drehen
  glosses: have = habe | some = einige
  en: «Dizzy» passt, wenn sich alles dreht und wenn dir flau ist. Für das Zweite gibt es auch "lightheaded".
  tr: Das Türkische sagt "mein Kopf dreht sich". Der Kopf ist das Subjekt, ein Verb für fühlen braucht es nicht.
  es: «Mareado» geht auf "mar" (Meer) zurück und heißt auch seekrank oder reisekrank. Eine Frau sagt "mareada".
  de: Dieser Satz hat kein Subjekt, nur den Dativ «mir». In den anderen Zeilen ist die Person, ihr Kopf oder der Schwindel das Subjekt.
  fr: Der Plural «des vertiges» meint Schwindelanfälle. "J'ai le vertige" sagst du auf einem hohen Balkon.
  it: Das Subjekt, «la testa», kommt zuletzt, wie in "mir dreht sich der Kopf". «Mi» sagt, wem das passiert.
  pt: Mit «estou» heißt «tonto» schwindelig, mit "sou" dumm. Eine Frau sagt "tonta".
  ja: «がします» meldet eine Empfindung, die sich einstellt. Für Gerüche, Geräusche und Frösteln gilt dasselbe Muster.
open-mouth:
  from: 178896
  labels: öffnen | Ihr | der | Mund
  keywords: Zahnarzt, Hals, Zähne, Untersuchung, öffnen, aufmachen
  glosses: your = Ihr | en/Open = öffnen-Sie | tr/açın = öffnen-Sie | es/Abra = öffnen-Sie | fr/Ouvrez = öffnen-Sie | it/Apra = öffnen-Sie | pt/Abra = öffnen-Sie
  en: Das Englische sagt, wessen Mund es ist, auch wenn das klar ist. Beim Zahnarzt heißt es nur "open wide".
  tr: '"Ağız" verliert seinen zweiten Vokal, wenn «-ınız-», das höfliche "Ihr", dazukommt.'
  es: Wie bei uns genügt der Artikel «la», denn es ist klar, wessen Mund gemeint ist. Zu einem Kind sagt man "abre la boca".
  de: Das Deutsche teilt das Öffnen in «machen» und «auf» und stellt den Mund dazwischen. Alle anderen Zeilen haben ein ungeteiltes Verb.
  fr: Bewegt man einen eigenen Körperteil, steht wie im Deutschen der Artikel, hier «la», und nicht "Ihr".
  it: «Apra» ist die höfliche Befehlsform, "apri" die vertraute. Halte das Doppel-c in «bocca» lang.
  pt: Der Artikel «a» verschmilzt beim Sprechen mit dem Ende von «abra». Locker sagt man in Brasilien "abre a boca".
  ja: Das Zeichen «口» ist das Bild eines offenen Mundes. Selbst die Anweisung eines Arztes endet auf «ください».
bee-stung:
  from: 45fa66
  labels: eine | Biene | stechen | mich
  keywords: Stich, Wespe, Insekt, Bienenstich, Allergie, Schwellung
  glosses: en:stung = stach | tr:stung = stach | es:stung = stach | pt:stung = stach | by = von
  en: «Stung» ist die Vergangenheit von "sting". Im Englischen stechen Bienen, Mücken aber "beißen".
  tr: Welche Biene es war, ist egal. Darum steht «arı» ohne Artikel direkt vor dem Verb, hinter «beni».
  es: Die Biene ist die Neuigkeit und kommt darum zuletzt, obwohl sie Subjekt ist. Dasselbe Verb gilt für Mückenstiche.
  de: Das Opfer darf vorn stehen, weil die Form «mich» es als Objekt ausweist. Im englischen Aktivsatz steht die Biene vorn.
  fr: «M'» steht vor beiden Teilen des Verbs. Eine Frau schreibt "piquée", was gleich klingt.
  it: «Ape», die Biene, hat zwei Silben. Sie ist weiblich, darum trägt «un'» einen Apostroph.
  pt: 'In Brasilien steht «me» vor dem Verb. In Portugal wird es angehängt: "picou-me".'
  ja: Missgeschicke erzählt man oft aus Sicht des Opfers, im Passiv. «に» nennt den Täter, und «ハチ» meint auch Wespen.
am-diabetic:
  from: 4afe26
  labels: ich | sein | Diabetiker
  keywords: Diabetes, Insulin, Blutzucker, zuckerkrank, Zucker, Diabetikerin
  glosses: en/diabetic = zuckerkrank
  en: «Diabetic» ist hier ein Adjektiv und steht darum ohne Artikel. Viele sagen lieber "I have diabetes".
  tr: Im Alltag sagt man "Zuckerkranker", wie bei uns. Ärzte verwenden auch das Wort "diyabet".
  es: Für ein dauerhaftes Leiden steht «soy», nicht "estoy". Eine Frau sagt "diabética".
  de: Das Deutsche nimmt das Nomen «Diabetiker», ohne Artikel wie bei einem Beruf. Im Englischen steht hier ein Adjektiv.
  fr: «Diabétique» endet schon auf e und lautet darum für Mann und Frau gleich.
  it: 'Eine Frau sagt "diabetica". Willst du die Krankheit nennen, brauchst du den Artikel: "ho il diabete".'
  pt: «Sou» steht für ein dauerhaftes Leiden, "estou" für eine vorübergehende Krankheit. Eine Frau sagt "diabética".
  ja: Du nennst nur die Krankheit und fügst «です» an. Ihre drei Zeichen bedeuten "Zucker", "Urin" und "Krankheit".
wash-hands:
  from: 91905c
  labels: waschen | deine | die | Hände
  keywords: Seife, sauber, Hygiene, Keime, Händewaschen, waschen
  glosses: your = deine | yourself = dir | en/Wash = wasch | tr/yıka = wasch | fr/Lave = wasch | pt/Lava = wasch | ja/洗って = wasch
  en: Die Befehlsform ist das bloße Verb. Statt "dir die Hände" heißt es "deine Hände", mit «your». Auf Schildern liest man auch knapp "wash hands".
  tr: 'Auf «el-», Hand, folgen drei Endungen: «-ler-» für den Plural, «-in-» für "dein" und «-i» für das Objekt.'
  es: «-te» am Verb sagt wie unser "dir", wessen Hände es sind. «Manos» ist trotz des o weiblich, daher «las».
  de: «Dir» nennt den Besitzer der Hände, wie im Spanischen, Französischen und Italienischen. Englisch und Türkisch sagen "deine Hände".
  fr: Das Pronomen "te" wird nach der Befehlsform zu «toi». Wie unser "dir" macht es "deine" überflüssig.
  it: Betone «lavati» auf der ersten Silbe. Auf der zweiten betont, heißt es "gewaschen".
  pt: Weder "deine" noch "dir" ist nötig. «Lava» ist die gesprochene Befehlsform, auf Schildern steht "lave".
  ja: «手» ist eine Hand oder beide, denn Nomen brauchen keinen Plural. «-て» am Satzende ist eine lockere Bitte.
hurts-walking:
  from: e14153
  labels: es | wehtun | wenn | ich | gehen
  keywords: Schmerzen, gehen, Bein, Fuß, Knie, humpeln
  en: «When» heißt hier "immer wenn". Mit «it» sparst du dir, die schmerzende Stelle zu nennen.
  tr: Die Endung «-yünce» heißt "wenn". Sie trägt keine Personalendung, wer geht, wird also mitgedacht.
  es: '«Al» vor einem Infinitiv entspricht "beim": beim Gehen. Du kommst nur in «me» vor, als der, dem es wehtut.'
  de: «Laufe» kann im Deutschen gehen oder rennen sein, was etwa das Englische in "walk" und "run" trennt. Und «wenn» gilt für Zeit wie für Bedingung.
  fr: «Marche» ist normales Gehen, kein Marschieren. «Ça fait mal» ist das allgemeine "es tut weh".
  it: Keines der Verben hat ein Pronomen, denn jede Form zeigt ihr Subjekt. Mit einem m ist "camino" ein Kamin.
  pt: «Ando» allein heißt "ich gehe". Mit "de ônibus" oder "de bicicleta" dahinter heißt es "ich fahre".
  ja: «と» folgt dem Verb und sagt, dass das eine immer das andere nach sich zieht. Die Ursache steht vorn.
eyes-itch:
  from: d48870
  labels: meine | die | Augen | jucken
  keywords: Juckreiz, Allergie, Heuschnupfen, Augentropfen, gereizt, brennen
  glosses: my = meine | have = habe | that = die
  en: Die Augen sind das Subjekt von «itch». "My eyes are itchy" sagt dasselbe mit einem Adjektiv.
  tr: Das Verb bleibt im Singular, wie meist bei einem Pluralsubjekt, das keine Menschen bezeichnet.
  es: «Pican» steht im Plural, weil die Augen am Satzende das Subjekt sind. Dasselbe Verb beschreibt scharfes Essen.
  de: 'Das Deutsche kann beides: «Meine Augen jucken» wie im Englischen oder "mir jucken die Augen" wie im Spanischen und Italienischen.'
  fr: 'Gesprochen meldet man ein Symptom so: "Ich habe die Augen, die jucken." «Yeux» ist der unregelmäßige Plural von "œil".'
  it: Die Augen jucken "mir". «Gli» ist der Artikel für einen männlichen Plural, der mit Vokal beginnt.
  pt: In Brasilien heißt das eine Verb "coçar" jucken und kratzen. In Portugal sagt man "tenho comichão nos olhos".
  ja: «かゆい» ist ein Adjektiv, "juckend". Nichts zeigt, ob ein Auge gemeint ist oder beide.
insurance-covers:
  from: 9ff55b
  labels: meine | Versicherung | übernehmen | es
  keywords: Krankenkasse, Kosten, erstatten, übernehmen, versichert, Police
  glosses: my = meine | the = die
  en: «Cover», decken, heißt hier "bezahlen". «Does» übernimmt die Endung der dritten Person, darum bleibt das Vollverb ohne.
  tr: Die Versicherung "empfängt" die Kosten, mit dem Verb fürs Empfangen eines Gastes. "Sigorta" ist auch die elektrische Sicherung.
  es: Das Objekt «lo» kommt zuerst, das Subjekt zuletzt. Als Adjektiv heißt «seguro» "sicher".
  de: Das Deutsche fragt schlicht, ob sie «zahlt», wo Englisch und die romanischen Zeilen "deckt" sagen. Das kurze Objekt «das» rückt vor das Subjekt.
  fr: «Assurance» ist weiblich, aber "ma" wird vor einem Vokal zu «mon».
  it: Das Possessivpronomen «mia» hat hier einen Artikel vor sich, und das Objekt «lo» steht vor dem Verb.
  pt: «Seguro» passt zur Reiseversicherung. Die eigene Krankenversicherung heißt in Brasilien "plano" oder "convênio".
  ja: Du fragst, ob die Versicherung "wirkt", mit demselben Verb wie bei einem Medikament.
broke-arm:
  from: 6e4c36
  labels: sie | brechen | ihr | der | Arm
  keywords: Bruch, Knochenbruch, Gips, Verletzung, Unfall, Fraktur
  glosses: her = ihr | broken = gebrochen
  en: «She» ist Subjekt, obwohl es ein Unfall war. Statt "sich den" steht «her», und das versteht man als ihren eigenen Arm.
  tr: Nichts verrät das Geschlecht, der Satz heißt also auch "er hat sich den Arm gebrochen". Die dritte Person hat in «kırdı» keine Endung.
  es: «Se» macht wie unser "sich" klar, dass es ihr eigener Arm ist. Mit "le" hätte sie ihn jemand anderem gebrochen.
  de: «Sich» zeigt, wem der Arm gehört, wo das Englische "ihren" sagt. Das Hilfsverb ist «hat», im Französischen und Italienischen "ist".
  fr: «Cassé» bekommt keine weibliche Endung, denn das direkte Objekt, der Arm, folgt erst nach dem Verb. Das s von «bras» ist stumm.
  it: Nur das «-a» von «rotta» zeigt, dass es eine Frau ist. Bei einem Mann heißt es "si è rotto".
  pt: Schon mit dem bloßen Artikel «o» ist ihr eigener Arm gemeint. In Portugal sagt man "partiu o braço".
  ja: «骨折» schreibt sich "Knochen" plus "brechen". «彼女» kann auch die feste Freundin sein, darum nimmt man oft den Namen.
drink-water:
  from: ca7ac5
  labels: trinken | viel | Wasser
  keywords: Flüssigkeit, Durst, dehydriert, ausgetrocknet, reichlich
  glosses: en/Drink = trinken-Sie | tr/için = trinken-Sie | es/Tome = nehmen-Sie | fr/Buvez = trinken-Sie | it/Beva = trinken-Sie | pt/Beba = trinken-Sie
  en: «Plenty» heißt so viel, wie du brauchst, und mehr. Vor einem Nomen verlangt es «of».
  tr: «İçin» ist hier die höfliche Aufforderung "trinken Sie". Es schreibt sich genau wie das Wort für "für".
  es: In Lateinamerika "nimmt" man ein Getränk, in Spanien sagt man lieber "beba". «Mucha» zeigt, dass «agua» trotz "el agua" weiblich ist.
  de: «Viel» steht ohne Endung und ohne Bindeglied vor dem Wasser. Englisch und Französisch schieben hier ein "von" ein.
  fr: Auf «beaucoup» folgt hier "de" ohne Artikel, zu «d'» gekürzt. Die drei Vokale von «eau» ergeben ein einziges o.
  it: Das Verb "bere" nutzt den längeren Stamm «bev-». «Molta» ist ein Adjektiv und richtet sich nach «acqua».
  pt: In Brasilien heißt «bastante» meist "viel" und nicht nur "genug".
  ja: Die Menge gehört zum Verb und folgt auf das Nomen samt Partikel. «水» ist kaltes Wasser, heißes heißt "oyu".
nearest-hospital:
  from: e8d6ef
  labels: wo | sein | das | nah | am meisten | Krankenhaus
  keywords: Notaufnahme, Klinik, Spital, Ambulanz, Arzt, in der Nähe
  glosses: the = das | en/is = ist | es/está = ist | fr/est = ist | it/è = ist | ja/です = ist | es/más = mehr | it/più = mehr | pt/mais = mehr | en/nearest = nächste | ja/一番 = Nr.-1
  en: Kurze Adjektive bilden den Superlativ meist mit «-est». Längere brauchen ein eigenes Wort, wie in "most modern".
  tr: «En» vor einem Adjektiv bildet den Superlativ. Das Fragewort kommt zuletzt, genau wo die Antwort stünde.
  es: «Más» dient für Komparativ und Superlativ. Erst der Artikel «el» vor dem Nomen macht daraus "das nächste".
  de: «Nächste» meint im Deutschen das am nächsten gelegene und das folgende. Das Englische trennt "nearest" und "next".
  fr: Der Artikel steht zweimal. Der zweite, «le», macht mit «plus» aus dem Komparativ den Superlativ.
  it: «Più» dient für Komparativ und Superlativ. Der Artikel vor «ospedale» macht den Superlativ daraus und wird nicht wiederholt.
  pt: «Fica» ist das übliche Verb dafür, wo ein Gebäude liegt. «Próximo» heißt hier "nah", vor einem Nomen meist "folgend".
  ja: Mit «一番», "Nummer eins", bildet man den Superlativ. Verwechsle «病院», "byōin", nicht mit "biyōin", dem Friseursalon.
tooth-hurts:
  from: d1c8af
  labels: mein | ein | Zahn | wehtun
  keywords: Zahnschmerzen, Zahnarzt, Zähne, Karies, Zahnweh, Loch
  glosses: have = habe | at = an
  en: 'Wie wir sagt das Englische «my tooth», obwohl du viele hast. Der Plural ist unregelmäßig: "teeth".'
  tr: Die Endung «-im» heißt "mein". Vergiss die i-Punkte nicht, denn "dış" heißt "außen".
  es: Der Zahn ist Subjekt, kommt aber zuletzt, und «me» sagt, wem er gehört. Ein Backenzahn ist "una muela".
  de: '"Wehtun" wird in «tut» und «weh» getrennt, zweiteilig ist auch das italienische "fa male". Englisch, Türkisch und Spanisch haben ein einfaches Verb.'
  fr: Du bist das Subjekt und hast Schmerz an einem Zahn. Für Zahnschmerzen allgemein sagst du "j'ai mal aux dents".
  it: Wie in "mir tut ein Zahn weh" steht der Zahn hinter dem Verb. «Mi» macht ein "mein" überflüssig.
  pt: Für einen Schmerz in diesem Moment nimmt man in Brasilien die Verlaufsform «está doendo». In Portugal sagt man "dói-me um dente".
  ja: «歯» ist ein Zahn oder mehrere. «痛い» ist ein Adjektiv, darum braucht der Satz kein Verb für wehtun.
come-back-if-hurts:
  from: 1ae5fa
  labels: wiederkommen | falls | es | wehtun
  keywords: zurückkommen, Nachkontrolle, Schmerzen, Arzt, Beschwerden, falls
  glosses: back = zurück | to-you = Ihnen | en/Come = kommen-Sie | tr/gelin = kommen-Sie | es/Vuelva = kommen-Sie-wieder | fr/Revenez = kommen-Sie-wieder | it/Torni = kommen-Sie-wieder | pt/Volte = kommen-Sie-wieder
  en: Nach «if» steht hier das Präsens, obwohl es um die Zukunft geht. Unser "wenn" im Sinn von "falls" ist «if», nicht "when".
  tr: '"Falls" ist die Endung «-sa» am Verb. Die Bedingung kommt zuerst, die Aufforderung zuletzt.'
  es: «Si» ohne Akzent heißt "falls", "sí" mit Akzent "ja". Darauf folgt das einfache Präsens, auch für die Zukunft.
  de: «Wenn» schickt das Verb ans Ende, und dort bleibt «wehtut» in einem Stück. Englisch und die romanischen Sprachen stellen hier im Nebensatz nichts um.
  fr: Nennt «si» eine Bedingung, folgt hier das Präsens, nicht das Futur. «Re-» ergänzt "wieder" zu «-venez», kommen Sie.
  it: «Se» heißt "falls", und sein Teilsatz kann auch vorn stehen. «Torni» ist die höfliche Befehlsform.
  pt: Nach «se» steht für das, was noch geschehen kann, eine besondere Zukunftsform. Hier sieht sie aus wie der Infinitiv, «doer».
  ja: Die Endung «-たら» heißt "falls" und schließt die Bedingung ab, die vor der Bitte steht.
