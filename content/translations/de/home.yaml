going-home:
  from: 5a9f5d
  labels: ich | gehen | nach | Zuhause
  keywords: heim, heimgehen, Heimweg, zurück, aufbrechen, Feierabend
  glosses: going = gehend | go-back = kehre-heim | the = dem | return = heimkehren
  en: Nach "go" steht «home» ohne "to", wie unser "heim". Sonst heißt es "to school" und "to work".
  tr: Die Endung «-e» übernimmt die Rolle von "nach". Der Stamm "git-" wird vor einem Vokal zu «gid-».
  es: «Me» macht aus dem Gehen ein Weggehen. Ohne Artikel ist «casa» das eigene Zuhause.
  de: Das Deutsche trennt «nach Hause» und "zu Hause". Französisch und Italienisch sagen beides gleich.
  fr: «Rentre» ist das Verb fürs Heimkehren, darum genügt oft «je rentre».
  it: «A casa» heißt "nach Hause" und "zu Hause". Was gemeint ist, sagt das Verb.
  pt: «Para» deutet an, dass du dort bleiben wirst. Gesprochen schrumpft es zu "pra".
  ja: Für den Weg nach Hause nimmt man meist nicht das Verb "gehen". «帰る» heißt dorthin zurückkehren, wo man hingehört.
turn-off-light:
  from: f46677
  labels: können | du | ausschalten | das | Licht
  keywords: ausschalten, Lampe, dunkel, Schalter, löschen, abdrehen
  glosses: Q-you = Q-du | can-you = kannst-du
  en: Die zwei Teile von «turn off» lassen sich trennen. "Turn the light off" ist also ebenso gut.
  tr: Licht wird "geschlossen", wie eine Tür. Die Objektendung von «ışığı» zeigt, dass ein bestimmtes gemeint ist.
  es: Mit «apagar» löscht man eine Kerze oder ein Feuer und schaltet alles Elektrische aus.
  de: Das Deutsche setzt «aus-» und «-machen» zusammen, ähnlich wie das Englische. Die romanischen Zeilen nehmen ein Verb, das auch "löschen" heißt.
  fr: Unter Freunden behält die Frage die Stellung der Aussage. «Éteindre» heißt eigentlich "löschen".
  it: Ein Verb, «spegnere», gilt für Licht, Handy, Motor und Flamme. Das Gegenteil ist "accendere".
  pt: «Apagar» gilt für Licht und Flammen und heißt auch "ausradieren". Für Fernseher oder Handy sagst du "desligar".
  ja: Das Licht im Zimmer heißt einfach «電気», Strom. «もらえる» fragt, ob du den Gefallen bekommen kannst.
take-off-shoes:
  from: 20da5f
  labels: bitte | ausziehen | Ihre | die | Schuhe
  keywords: ausziehen, Hausschuhe, Pantoffeln, Gast, Eingang, Straßenschuhe
  glosses: your = Ihre | en/take = nehmen-Sie | tr/çıkarın = ziehen-Sie-aus | es/Quítese = ziehen-Sie-sich-aus | fr/Enlevez = entfernen-Sie | it/tolga = ziehen-Sie-aus | pt/tire = ziehen-Sie-aus
  en: Das Englische sagt mit «your» dazu, wessen Schuhe es sind, auch wenn das klar ist.
  tr: Ein Wort reiht «ayakkabı-» (Schuh), «-lar-» (Plural), «-ınız-» (Ihr) und die Objektendung.
  es: Das angehängte «-se» zeigt schon, wessen Schuhe es sind. Darum steht «los» und nicht "Ihre".
  de: Die beiden Teile von "ausziehen" umklammern das Objekt, und der Artikel «die» genügt. Englisch, Türkisch und Französisch sagen hier "Ihre" Schuhe.
  fr: «Vos» steht im Plural, weil «chaussures» im Plural steht. Es gilt für einen Gast wie für mehrere.
  it: 'Bei der höflichen Befehlsform steht «si» vor dem Verb. Bei Freunden rückt das Pronomen ans Ende: "togliti le scarpe".'
  pt: Der Artikel «os» genügt, denn niemand dächte an die Schuhe eines anderen.
  ja: «脱いで» gilt fürs Ausziehen von Kleidung und Schuhen. In Japan zieht man die Schuhe gleich hinter der Haustür aus.
make-yourself-home:
  from: c66d39
  labels: sich fühlen | wie | in | Zuhause
  keywords: willkommen, Gast, bequem machen, entspannen, Gastgeber, daheim
  glosses: 'your = Ihr | as = wie | you = Ihnen | en/Make = machen-Sie | tr/hissedin = fühlen-Sie | fr/Faites = machen-Sie | it/Faccia = machen-Sie | fr/chez = bei : bei + Zuhause'
  en: Das ist eine feste Wendung, wörtlich "machen Sie sich zu Hause". Sie lädt den Gast ein, sich zu entspannen und nicht mehr um Erlaubnis zu fragen.
  tr: '«Evinizde» ist eine ganze Wortgruppe in einem Wort: "Haus", "Ihr", "in". Oft folgt noch "gibi", wie.'
  es: «Siéntase» heißt "fühlen Sie sich". Mit einem anderen Vokal, "siéntese", sagst du "setzen Sie sich".
  de: Im Deutschen fühlt man «sich» wie zu Hause, ebenso im Spanischen. Französisch und Italienisch sagen hier "machen Sie wie zu Hause".
  fr: Das kleine «chez» heißt "bei jemandem zu Hause". Ein Wort für Haus ist darum unnötig.
  it: Der Gast soll "machen wie zu Hause". In dieser Wendung folgt das Possessivpronomen auf «casa» und hat keinen Artikel.
  pt: Ein Bindestrich hängt «-se» ans Verb. Gastgeber sagen auch "fique à vontade", machen Sie es sich bequem.
  ja: Von einem Zuhause ist keine Rede. Der Gast soll sich einfach entspannen, und «どうぞ» macht daraus eine Einladung.
dinner-ready:
  from: 510932
  labels: das | Abendessen | sein | fertig
  keywords: Abendessen, Abendbrot, zu Tisch, Mahlzeit, angerichtet, essen kommen
  en: Alltägliche Mahlzeiten stehen meist ohne Artikel. "The dinner" wäre ein besonderer Anlass.
  tr: «Yemek» ist wie bei uns "das Essen" und "essen". Vollständig heißt das Abendessen "akşam yemeği".
  es: Mit «está» heißt «lista» "fertig". Mit "es" hieße es "schlau".
  de: «Das Essen» passt zu jeder Tageszeit, wie im Türkischen und Japanischen. Englisch und die romanischen Sprachen sagen hier ausdrücklich "Abendessen".
  fr: «Dîner» ist in Frankreich das Abendessen, in Québec und Belgien aber oft das Mittagessen.
  it: «Pronta» ist weiblich wie «cena». Mit dem männlichen "pronto" meldet man sich auch am Telefon.
  pt: «Jantar» ist auch das Verb "zu Abend essen". Der Artikel «o» macht es zum Nomen.
  ja: «ご飯» ist gekochter Reis und damit jede Mahlzeit. Die Vergangenheit «できた» sagt, dass das Kochen eben fertig geworden ist.
wash-dishes:
  from: 29db73
  labels: ich | spülen | das | Geschirr
  keywords: abwaschen, Abwasch, Teller, Haushalt, abspülen, Spülbecken
  glosses: go = gehe | do = machen | en/wash = waschen | es/lavo = wasche | es/los = die | es/platos = Teller | it/Lavo = wasche | it/i = die | it/piatti = Teller | pt/lavo = wasche | ja/洗う = waschen
  en: «I'll» macht ein spontanes Angebot. «Dishes» schließt Töpfe, Gläser und Gabeln ein.
  tr: «Bulaşık-» ist wie "Abwasch" ein eigenes Wort für schmutziges Geschirr. «Ben» steht direkt vor dem Verb und betont, wer es macht.
  es: Wer «yo» ausspricht, meldet sich freiwillig. Ein solches Angebot steht im Präsens.
  de: Mit «spüle» hat das Deutsche ein eigenes Verb, die meisten anderen Zeilen sagen "waschen". «Geschirr» fasst alles im Singular zusammen.
  fr: Man "macht" das Geschirr, und der Singular «vaisselle» meint wie bei uns alles. «Vais» bildet die nahe Zukunft.
  it: «Io» hinter dem Verb bedeutet "das übernehme ich".
  pt: Der Singular «louça» ist wie "Geschirr" alles, was im Becken steht. In Portugal heißt es oft "loiça".
  ja: «私が» wird ausgesprochen, weil es darum geht, wer es macht. Das Geschirr steht als Thema vorn.
lock-door:
  from: 00d58e
  labels: du | abschließen | die | Tür
  keywords: Schlüssel, zusperren, abschließen, verriegeln, Schloss, zugesperrt
  glosses: did = tatest | have = hast | by = mit | on = an | lock-ed-you = sperrtest-du
  en: «Did» trägt die Frage und die Vergangenheit, darum bleibt «lock» in der Grundform.
  tr: Das Nomen «kilit-», Schloss, wird mit «-le-» zum Verb. In der Vergangenheit folgt «mi» auf die Personalendung.
  es: Abschließen heißt "mit Schlüssel schließen". Ohne «con llave» fragst du nur, ob die Tür zu ist.
  de: Im Deutschen zeigt schon die Vorsilbe «ab-», dass ein Schlüssel im Spiel ist. Spanisch, Französisch und Italienisch nennen ihn hier eigens.
  fr: Abschließen heißt im Alltag "fermer à clé", und die Tür kommt in die Mitte.
  it: «Chiuso» heißt nur "geschlossen". «A chiave» ergänzt, dass es mit dem Schlüssel geschah.
  pt: «Trancou» ist ein eigenes Verb für "schloss ab". Es ist mit "tranca" verwandt, dem Riegel.
  ja: «鍵» ist Schlüssel und Schloss, und «かけた» heißt hier etwa "vorgelegt", wie bei einem Riegel. Die steigende Stimme macht die Frage.
take-shower:
  from: c37db1
  labels: ich | müssen | nehmen | eine | Dusche
  keywords: Dusche, waschen, Bad, baden, frisch machen, Badezimmer
  glosses: 'fr:must = muss | do = machen | en/need = brauche | es/Necesito = ich-brauche : brauchen + ich | pt/Preciso = ich-brauche : brauchen + ich'
  en: «Need» braucht vor einem weiteren Verb «to». In den USA "nimmt" man eine Dusche mit «take», in Großbritannien "hat" man sie oft.
  tr: Das Türkische sagt "mein Duschenehmen ist nötig", mit "mein" im «-m» von «almam». «Duş» kommt wie "Dusche" vom französischen "douche".
  es: Du "gibst dir" eine Dusche. In weiten Teilen Lateinamerikas heißt "necesito bañarme" dasselbe, ganz ohne Wanne.
  de: Dem Deutschen genügt das Verb «duschen». Die anderen Zeilen verbinden das Nomen "Dusche" mit einem Verb wie "nehmen" oder "machen".
  fr: Im Französischen "nimmt" man eine Dusche. «Dois» heißt "muss", und das nächste Verb folgt wie bei uns direkt.
  it: Im Italienischen "macht" man eine Dusche. Viele sagen "farmi una doccia", mir eine Dusche machen.
  pt: In Brasilien ist «banho» meist eine Dusche, kein Wannenbad. In Portugal sagt man auch "duche".
  ja: «浴び-» heißt etwas über sich strömen lassen, Wasser oder Sonnenlicht. «-なきゃ», "wenn ich nicht", ist das lockere "müssen".
take-out-trash:
  from: 887205
  labels: hinausbringen | der | Müll
  keywords: Abfall, Mülleimer, Mülltonne, Haushalt, rausbringen, entsorgen
  glosses: en:take = nimm | pt:take = bring | out = raus | carry = trag | outside = draußen | to = nach | tr/çıkar = bring-raus | es/Saca = bring-raus | fr/Sors = bring-raus | ja/出して = bring-raus
  en: «Trash» hat wie "Müll" keinen Plural, egal wie viele Säcke es sind. In Großbritannien heißt es "rubbish".
  tr: «Çık-» heißt "hinausgehen", und «-ar» macht daraus "hinausbringen". Der bloße Stamm ist die Du-Befehlsform.
  es: Die Richtung steckt schon in «saca». Mit demselben Verb hebt man Geld ab.
  de: «Raus» nennt die Richtung und steht am Schluss. Im Türkischen, Spanischen, Französischen und Japanischen steckt sie hier im Verb.
  fr: Im Französischen bringt man den Eimer hinaus. Er ist nach Eugène Poubelle benannt, dem Beamten, der ihn in Paris zur Pflicht machte.
  it: «Porta» heißt hier "trag", nicht "Tür". «Spazzatura» kommt von "spazzare", fegen, wie "Kehricht" von "kehren".
  pt: «Leva» ist die Befehlsform, die in Brasilien die meisten zu Hause verwenden. Geschrieben hieße es "leve".
  ja: «-て» am Satzende ist eine lockere Bitte. Mit demselben Verb gibt man einen Brief auf.
moved-last-week:
  from: 6ba4a1
  labels: wir | umziehen | die | letzte | Woche
  keywords: Umzug, neue Wohnung, eingezogen, Adresse, übersiedelt, umziehen
  glosses: en:moved = zogen-um | pt:moved = zogen-um | past = vergangen | tr:past = Vergangenheit | one = man | in-the = in-der
  en: «Moved», "bewegten", versteht man allein schon als Umzug. "The last week" wäre die allerletzte Woche.
  tr: 'Das Verb kommt von «taşı-», tragen: Ihr tragt euch in ein neues Zuhause. «-k» heißt "wir".'
  es: «Nos mudamos» lautet in Gegenwart und Vergangenheit gleich. Erst «la semana pasada» klärt das.
  de: Beim Ortswechsel steht «sind», denn "haben uns umgezogen" meint die Kleidung. Französisch und Italienisch nehmen hier "haben".
  fr: «On» ist das übliche gesprochene "wir". Vor «semaine» würde «dernière» die allerletzte Woche meinen.
  it: «Traslocato» ist der Umzug mit Kisten und Möbeln. Für den Wechsel in eine andere Stadt sagst du "ci siamo trasferiti".
  pt: «Nós» mit Akzent heißt "wir", «nos» ohne heißt "uns". Allein bedeutet «mudamos» auch "wir änderten".
  ja: «先週» verbindet "vorig" und "Woche" und hat keine Partikel. Das Verb steht für den Umzug an eine neue Adresse.
rent-high:
  from: 19ccdd
  labels: die | Miete | sein | sehr | hoch
  keywords: teuer, Wohnung, Vermieter, Kosten, Mietvertrag, Mietpreis
  en: «Rent» ist die Miete, nicht die Rente, und sie ist «high» oder "low". Die Wohnung selbst ist "expensive" oder "cheap".
  tr: «Çok» heißt "sehr" und "zu". Der Satz klingt darum leicht wie eine Beschwerde.
  es: «Alquiler» versteht man überall. In Mexiko sagt man aber "la renta", in Chile und Kolumbien "el arriendo".
  de: Die «Miete» ist «hoch», ein Bild, das alle acht Zeilen teilen. Das englische "rent" sieht aus wie unsere "Rente", heißt aber Miete.
  fr: Preise und Mieten sind meist «élevé», erhöht. Für Mauern und Berge steht "haut".
  it: Der Artikel schrumpft vor einem Vokal zu «l'». «Alto» heißt "hoch", bei Menschen "groß", aber nicht "alt".
  pt: «Aluguel» ist das brasilianische Wort. In Portugal heißt die Wohnungsmiete "a renda".
  ja: «高い» heißt "ist hoch" und "ist teuer". «家賃» schreibt sich mit den Zeichen für "Haus" und "Gebühr".
someone-knocking:
  from: 0bc61a
  labels: jemand | klopfen | Tür
  keywords: Tür, Besuch, Klingel, klopfen, aufmachen, Haustür
  glosses: the = die | at = an | on-the = an-der
  en: Die Tür versteht sich von selbst. Das erste k von «knocking» ist stumm.
  tr: «Çalıyor» deckt Klopfen und Klingeln ab. Es heißt auch ein Instrument spielen und sogar stehlen.
  es: «Tocando» heißt sonst "berührend", erst die Tür macht ein Klopfen daraus. In Spanien sagt man "llaman a la puerta".
  de: «Da» zeigt auf das Geräusch und steht vorn, darum folgt das Subjekt dem Verb. Die Tür bleibt ungenannt, anders als im Türkischen, Spanischen und Französischen.
  fr: «Frappe» ist das gewöhnliche Verb für schlagen. Erst «à la porte» macht ein Klopfen daraus.
  it: In «bussando» steckt die Tür schon drin. «Sta» und die Endung «-ando» zeigen, dass es gerade geschieht.
  pt: In Brasilien kündigt man jemand Neuen mit «tem» an, "es hat" im Sinn von "es gibt". In Portugal heißt es "está alguém a bater à porta".
  ja: «誰» heißt "wer", und «-か» macht daraus "jemand". Das Verb ist das englische "knock" plus "machen".
power-out:
  from: 1ddbbe
  labels: der | Strom | ausfallen
  keywords: Stromausfall, Elektrizität, Sicherung, Licht, dunkel, kein Strom
  glosses: ran-out = ging-aus | stop = Stopp | es/la = das | pt/a = das
  en: «Power» ist das Alltagswort für Strom. Der Strom "geht aus" wie ein Feuer oder eine Kerze.
  tr: Bei einem Ausfall steht der Strom oft im Plural. «-il-» bildet das Passiv, so ist niemand schuld.
  es: Das Licht ist "weggegangen". «Luz» steht für den ganzen Strom im Haus, sogar auf der Rechnung.
  de: Der «Strom» ist nach dem Fließen benannt, wie im Französischen und Italienischen. Spanisch und Portugiesisch sagen hier einfach "Licht".
  fr: 'Das Französische beschreibt das Ergebnis: Der Strom ist gekappt. Ein Stromausfall ist "une coupure de courant".'
  it: Bei einer plötzlichen Neuigkeit steht das Verb vorn und das Subjekt hinten. «Andata» ist weiblich wie «corrente».
  pt: In Brasilien geht das Licht zur Neige, mit demselben Verb wie Kaffee oder Geld. Du hörst auch "faltou luz".
  ja: «停電» verbindet die Zeichen für "anhalten" und "Strom", und «した» macht ein Verb daraus.
faucet-leaks:
  from: 1c58cd
  labels: der | Wasserhahn | tropfen
  keywords: undicht, Klempner, Waschbecken, Hahn, kaputt, Installateur
  en: «Faucet» ist amerikanisch, britisch heißt es "tap". Leitungswasser ist in beiden Ländern "tap water".
  tr: «Damla-» heißt "tropfen", und «-t-» ergänzt "lassen". Das Wasser tropft, und der Hahn lässt es tropfen.
  es: In weiten Teilen Lateinamerikas ist der Hahn eine «llave», ein Schlüssel. In Spanien sagt man "grifo", in Argentinien "canilla".
  de: Im «Wasserhahn» steckt ein Vogel, im japanischen Wort eine Schlange. Im Deutschen «tropft» der Hahn selbst, in der japanischen Zeile das Wasser.
  fr: «Goutte» ist auch das Nomen "Tropfen". Für jede Art von Leck sagst du "le robinet fuit".
  it: '«Gocciola» kommt von "goccia", Tropfen. Du hörst auch "perde": Der Hahn verliert Wasser.'
  pt: Ein Tropfen ist ein "pingo", daher «pingando». In Portugal sagt man "está a pingar".
  ja: Es tropft das Wasser, nicht der Hahn. «蛇口» schreibt sich mit den Zeichen für "Schlange" und "Mund".
tidy-room:
  from: 7593a0
  labels: aufräumen | dein | Zimmer
  keywords: aufräumen, Unordnung, Kinderzimmer, Ordnung, Haushalt, wegräumen
  glosses: clean = putz | up = auf | gather = sammle | put = bring | the = das | es/Ordena = räum-auf | fr/Range = räum-auf | pt/Arruma = räum-auf | ja/片付けなさい = räum-auf
  en: Mit «up» geht es beim Putzen eher ums Wegräumen als um Wasser und Seife, wie bei unserem "auf-".
  tr: Ein Zimmer aufräumen heißt es "einsammeln". Der eine Buchstabe «-n-» bedeutet "dein".
  es: «Tu» ohne Akzent heißt "dein". «Cuarto» bedeutet auch "vierter", und in Spanien sagt man lieber "habitación".
  de: Erst das «auf» am Ende macht aus "räumen" das Verb "aufräumen". Im Türkischen, Spanischen und Französischen genügt ein einfaches Verb.
  fr: «Ta» ist weiblich, weil «chambre» es ist, egal ob du mit einem Jungen oder einem Mädchen schimpfst.
  it: «Camera» ist hier ein Zimmer, keine Kamera. Vor dem Possessivpronomen «tua» steht ein Artikel.
  pt: Mit "arrumar" räumt man auf, macht das Bett und packt den Koffer. In Brasilien kann es auch "reparieren" heißen.
  ja: «-なさい» ist die Befehlsform von Eltern und Lehrern. Verwende sie nie gegenüber Höhergestellten.
under-sofa:
  from: 0ea8a5
  labels: die (Fernbedienung) | Fernbedienung | sein | unter | das (Sofa) | Sofa
  keywords: Couch, Fernseher, darunter, verloren, suchen, liegen
  glosses: 'you-know = doch | de/unterm = unterm : unter + dem'
  en: «Remote», fern, ist kurz für "remote control". Das Adjektiv ist zum Nomen geworden.
  tr: Das Türkische sagt "an der Unterseite des Sofas". «Alt-» ist ein Nomen und folgt dem, wozu es gehört.
  es: «Debajo» braucht "de", das mit "el" zu «del» verschmilzt. In Spanien heißt die Fernbedienung "el mando".
  de: Das Deutsche sagt gern, ob etwas «liegt» oder steht, der englischen und den romanischen Zeilen genügt "ist". «Unterm» verschmilzt Präposition und Artikel.
  fr: «Canapé» ist das übliche Wort für Sofa. Das Häppchen ist danach benannt.
  it: Anders als "su" und "in" verschmilzt «sotto» nicht mit dem Artikel. «Tele-» heißt "fern", wie in unserer Fernbedienung.
  pt: Für Dinge, die ihren Platz wechseln, steht «está». In Portugal heißt die Fernbedienung "o comando".
  ja: «リモコン» ist das englische "remote control", gekürzt. «下» ist ein Nomen, der Raum unter dem Sofa.
water-plants:
  from: 227949
  labels: wer | gießen | die | Pflanzen
  keywords: Blumen, Garten, Zimmerpflanzen, bewässern, Urlaub, gießen
  glosses: will = wird | ja/水 = Wasser
  en: Das Nomen «water» wird ganz unverändert zum Verb. Sein Platz nach «will» zeigt, was es ist.
  tr: Zimmerpflanzen heißen "Blumen", auch wenn sie nie blühen. Das Verb kommt von «su-», Wasser.
  es: «Regar» hat nichts mit "agua" zu tun und heißt bewässern. «Va a» ist die Zukunft des Alltags.
  de: Im Deutschen genügt das Präsens «gießt». Englisch, Türkisch und die romanischen Sprachen nehmen hier eine Zukunftsform.
  fr: «Arroser» heißt mit Wasser besprengen. Wie bei uns kann man damit auch eine gute Nachricht "begießen".
  it: Die betonte Endung «-erà» bildet die Zukunft ohne Hilfsverb. «Chi» spricht man "ki".
  pt: «Vai» mit Infinitiv ist die gesprochene Zukunft. Das einzelne Wort "regará" gehört in die Schriftsprache.
  ja: Man "gibt" den Pflanzen Wasser. Auf das Fragewort «誰» folgt als Subjektpartikel «が», nicht "wa".
watching-tv:
  from: 163083
  labels: wir | schauen | das | Fernsehen
  keywords: Fernseher, fernsehen, TV, Sendung, Serie, Glotze
  glosses: one = man | the = die
  en: Ohne Artikel ist «TV» das Programm. "The TV" ist das Gerät.
  tr: «Televizyon» hat keine Objektendung, denn du meinst die Tätigkeit und kein bestimmtes Gerät.
  es: Die meisten "sehen" fern wie wir, statt zu "schauen". «Tele» bleibt weiblich wie "televisión".
  de: '"Fernsehen" ist im Deutschen ein Verb und wird getrennt, die anderen Zeilen haben ein Verb und ein Nomen. «Gerade» ersetzt die Verlaufsform.'
  fr: Im Gespräch ersetzt «on» das "nous". Es heißt "wir", steht aber mit dem Verb im Singular.
  it: «Stiamo guardando» ist die Verlaufsform von "schauen". «TV» liest man "tivù", und es behält seinen Artikel.
  pt: «A gente», wörtlich "die Leute", ist in Brasilien das alltägliche "wir". Sein Verb steht im Singular.
  ja: «テレビ» ist die erste Hälfte des englischen "television". In lockerer Rede wird "mite iru" zu «見てる» gekürzt.
house-garden:
  from: 9eccc8
  labels: das | Haus | haben | ein | Garten
  keywords: Rasen, Hof, Grundstück, Terrasse, Vorgarten, Immobilie
  en: In den USA wachsen im «garden» Blumen oder Gemüse. Der Rasen ums Haus ist dort ein "yard".
  tr: Das Türkische hat kein Alltagsverb "haben". Es sagt, dass ein Garten des Hauses existiert.
  es: 'Nennt man nach «tiene» eine übliche Ausstattung, fehlt oft der Artikel. Mit einem Adjektiv steht meist "un": "un jardín grande".'
  de: Im Deutschen «hat» das Haus etwas, und «einen» zeigt das Objekt. Im Türkischen und Japanischen existiert der Garten einfach.
  fr: «A» ohne Akzent ist das Verb "hat". Mit Akzent heißt "à" "zu" oder "in".
  it: Ein «giardino» hat Rasen und Blumen. Der Gemüsegarten hat ein eigenes Wort, "orto".
  pt: Das «a» am Anfang ist der bestimmte Artikel, «um» der unbestimmte. Der Hof hinterm Haus ist ein "quintal".
  ja: Statt "das Haus hat" heißt es "beim Haus gibt es einen Garten". Die Partikeln «には» klingen zufällig wie «庭».
neighbors-quiet:
  from: 360cb2
  labels: unsere | Nachbarn | sein | ruhig
  keywords: leise, nebenan, Nachbarschaft, Lärm, still, friedlich
  glosses: our = unsere | the = die
  en: «Our» und «are» klingen in den USA oft gleich. «Quiet» hat zwei Silben, anders als "quite", ziemlich.
  tr: «Sessiz» ist «ses-» (Laut) plus «-siz» (ohne). Den Plural muss es nicht wiederholen.
  es: «Son» beschreibt, wie sie im Allgemeinen sind. "Quietos" hieße, dass sie sich nicht bewegen.
  de: Nach «sind» bleibt «ruhig» ohne Endung. Alle vier romanischen Sprachen setzen das Adjektiv in den Plural.
  fr: «Nos», «voisins» und «calmes» enden alle auf ein Plural-s, und keines wird hier gesprochen.
  it: «Vicini» ist auch das Adjektiv "nah". Die Nachbarn sind also die Nahen.
  pt: '«Tranquilos» sagt, dass sie keinen Ärger machen. In Portugal beginnt man mit dem Artikel: "os nossos".'
  ja: Mit «うち», Zuhause, sagt ein Haushalt "wir". «隣» heißt "nebenan", höflich umrahmt von «お-» und «-さん».
use-kitchen:
  from: 5437ec
  labels: dürfen | ich | benutzen | die | Küche
  keywords: kochen, Erlaubnis, Herd, Hostel, Gast, mitbenutzen
  en: «May» bittet etwas förmlicher um Erlaubnis als "can". Als Verb endet «use» auf ein stimmhaftes s.
  tr: Das k von "mutfak" wird vor der Objektendung zu ğ. "Ich" hängt an der Fragepartikel «miyim».
  es: «Puedo» heißt "darf" und "kann". In vielen Ländern ist «cocina» auch der Herd.
  de: «Darf» fragt nur nach der Erlaubnis. Die türkische Zeile und die romanischen nehmen dafür "können".
  fr: Vor einem nachgestellten «je» wird "peux" zu «puis». «Cuisine» ist wie "Küche" der Raum und die Kochkunst.
  it: Nur die Stimme macht daraus eine Frage. Verwechsle «cucina» nicht mit "cugina", Cousine.
  pt: Um Erlaubnis fragt man in Brasilien meist mit bloßem «posso», ohne "eu". Das nh in «cozinha» klingt wie das gn in "Champagner".
  ja: Um Erlaubnis fragst du, ob es gut ist, auch wenn du es tust. Das Lehnwort "kitchin" ist ebenfalls üblich.
turn-down-music:
  from: 11acc7
  labels: leiser machen | die | Musik
  keywords: Lautstärke, laut, Lärm, runterdrehen, leise, Ton
  glosses: turn = dreh | down = runter | tr/kıs = drossle | fr/Baisse = senk | ja/下げて = senk
  en: Mit «turn» "dreht" man sie herunter, auch ohne Knopf. Bei einem Angebot heißt "turn down" ablehnen.
  tr: Du drosselst den Ton der Musik. Mit «kıs» dreht man auch die Flamme am Herd kleiner.
  es: «Baja» heißt "senke", am Computer "lade herunter". In Mexiko hörst du "bájale a la música".
  de: Im Deutschen macht man die Musik «leiser». In der englischen, der japanischen und den romanischen Zeilen wird sie "gesenkt" oder "heruntergedreht".
  fr: «Baisse» senkt auch Preise und Rollläden. Sprich das Doppel-s scharf, nicht stimmhaft.
  it: Das Verb kommt von "basso", niedrig. Zu Fremden sagst du "abbassi".
  pt: «Música» ist auch ein einzelnes Lied. In Brasilien sagt man oft "abaixa o som", senk den Ton.
  ja: Was du senkst, ist der Ton. Das Zeichen «音» liest man im Wort für Musik "on", allein aber "oto".
nobody-home:
  from: 174fd3
  labels: niemand | nicht | sein | in | Zuhause
  keywords: keiner, leer, daheim, weg, abwesend, nicht da
  glosses: the = dem | fr/y = da | it/c' = da | ja/いない = ist-nicht
  en: «Nobody» ist schon verneint, darum kommt im Standard kein "not" dazu. In den USA fehlt vor «home» meist das "at".
  tr: «Yok» ist ein einziges Wort für "gibt es nicht". Erst dadurch heißt «kimse» "niemand".
  es: Die beiden Verneinungen heben sich nicht auf. Folgt «nadie» dem Verb, braucht es vor dem Verb eine Verneinung, hier «no».
  de: «Es» füllt nur den ersten Platz, das Subjekt ist «niemand». Dieses Wort verneint allein, wo die romanischen Sprachen hier doppelt verneinen.
  fr: Mit «n'» heißt «personne» "niemand" und ersetzt "pas". Mit Artikel ist "une personne" eine Person.
  it: Das Italienische braucht hier «non» und «nessuno». «In casa» betont das Innere des Hauses.
  pt: In Brasilien steht «tem», hat, für "es gibt". In Portugal sagt man "não está ninguém em casa".
  ja: «誰も» heißt zusammen mit einem verneinten Verb "niemand". «いない» gilt für Menschen und Tiere, nicht für Dinge.
where-put:
  from: 75c0a3
  labels: wohin | sollen | ich | stellen | das
  keywords: hinlegen, wohin, Platz, abstellen, aufräumen, hingehören
  en: «Should» bittet hier wie "soll" um eine Anweisung. «Put» deckt stellen, legen und setzen ab und braucht einen Ort dazu.
  tr: Die Endung «-ayım» bietet etwas an, wie "soll ich". Hinstellen ist eine Bewegung, darum fragst du "wohin".
  es: Das einfache Präsens bittet um eine Anweisung. «Esto» ist das "das" für etwas, das du nicht benannt hast.
  de: «Wo» und «hin-» fragen gemeinsam nach dem Ziel. «-stellen» verrät, dass das Ding stehen wird, was die anderen Zeilen offenlassen.
  fr: «Est-ce que» kennzeichnet die Frage und lässt die Wortstellung, wie sie ist. Noch lockerer ist "je mets ça où".
  it: Das einfache Präsens übernimmt die Rolle von "soll". Bei etwas Weiblichem, etwa einer Schachtel, sagst du "questa".
  pt: Im Lehrbuch ist "isto" "dies hier" und «isso» "das da". In Brasilien sagt man für beides «isso».
  ja: Du fragst, wo es gut wäre, wenn du es hinstellst. In lockerer Rede ersetzt eine Pause die Partikel nach «これ».
whose-socks:
  from: 8c6e4e
  labels: wer | von | Socken | sein | diese
  keywords: gehören, Besitzer, Wäsche, Strümpfe, wem, Kleidung
  glosses: this = diese
  en: «Whose» zieht wie "wessen" sein Nomen mit nach vorn. Es klingt genau wie "who's", kurz für "who is".
  tr: «Bu» bleibt vor einem Plural unverändert. Die Endung «-in» macht aus "wer" "wessen".
  es: Das Spanische fragt "von wem", und «de» muss vorn stehen. In weiten Teilen Südamerikas heißen Socken "medias".
  de: «Wessen» ist ein eigenes Fragewort, wo die romanischen Zeilen zwei Wörter haben. «Das» bleibt selbst bei «sind» im Singular.
  fr: Im Französischen sind Dinge "zu" ihrem Besitzer. Die Antwort lautet "à moi", meine.
  it: Ein einzelnes Wort für dieses "wessen" fehlt. Das Verb steht im Plural, weil die Socken sein Subjekt sind.
  pt: «De quem», von wem, fragt "wessen", dann folgt das Verb. In Brasilien sagt man «essas» auch zu Dingen in der eigenen Hand.
  ja: «靴下» schreibt sich mit den Zeichen für "Schuh" und "unter". Eine lockere Frage braucht kein Verb.
feed-cat:
  from: 379dc8
  labels: ich | schon | füttern | zu | die | Katze
  keywords: Haustier, Futter, füttern, Kater, Fressen, Napf
  glosses: 'en:fed = fütterte | to-it = ihr | given = gegeben | have = habe | es/al = zu-der : zu + der | it/al = zu-der : zu + der'
  en: In den USA steht «already» ohne Weiteres mit der einfachen Vergangenheit. Britisch sagt man lieber "I've already fed".
  tr: «Mama» ist Futter für Haustiere und Nahrung für Babys. «Bile» heißt sonst "sogar", hier nach dem Verb aber "schon".
  es: Füttern heißt "zu essen geben". «Le» kündigt die Katze an, bevor sie genannt wird.
  de: Mit «gefüttert» hat das Deutsche ein eigenes Verb, wie Englisch und Französisch. In den übrigen Zeilen "gibt" man der Katze zu essen.
  fr: «Déjà» steht zwischen den beiden Teilen des Perfekts. «Nourri» heißt allgemein "ernährt", bei Tieren wie bei Menschen.
  it: Im Italienischen gibt man der Katze zu essen. Das einzelne Verb "nutrire" klänge zu Hause zu förmlich.
  pt: Du gibst der Katze Essen. Gesprochen verschmilzt «para o» zu "pro".
  ja: Viele geben ihrem Haustier «ご飯», das Wort für eine menschliche Mahlzeit. Das nüchterne Wort für Futter ist "esa".
go-to-bed:
  from: 255ae1
  labels: es | sein | Zeit | zu | schlafen gehen
  keywords: Bett, Schlafenszeit, ins Bett, Nacht, müde, spät
  glosses: the = die | in-the = in-der
  en: «Bed» steht ohne Artikel, wenn man zum Schlafen hingeht. "Go to the bed" hieße nur, zum Bett hinüberzugehen.
  tr: Zwei Nomen sind der ganze Satz, wie "Schlafenszeit". Das «-i» am Ende verbindet sie.
  es: Der richtige Zeitpunkt ist «hora», nicht "tiempo". «Acostarse» heißt ins Bett gehen, einschlafen ist "dormirse".
  de: Im Deutschen geht man «schlafen», wie im Portugiesischen, und «zu» steht vor dem letzten Verb. In der englischen und der italienischen Zeile geht man "zu Bett".
  fr: «Se coucher» heißt sich hinlegen. Die Sonne tut dasselbe, wenn sie untergeht.
  it: «Ora» heißt hier "Stunde", sonst oft "jetzt". «A letto» steht ohne Artikel, wie "zu Bett".
  pt: Ist etwas fällig, dann ist es "in der Stunde". Gesprochen schrumpft «está» zu "tá".
  ja: Ein Verb beschreibt ein Nomen, indem es einfach davorsteht. «寝る» heißt sich hinlegen und schlafen.
live-upstairs:
  from: e31669
  labels: sie | wohnen | in | der | oberer | Stock
  keywords: oben, Etage, Nachbarn, Obergeschoss, Wohnung, Stockwerk
  glosses: 'at-the = in-dem | de/im = im : in + dem'
  en: «Upstairs», "die Treppe hinauf", benennt den Stock nach dem Weg dorthin. Es braucht weder Präposition noch Artikel.
  tr: Irgendwo wohnen heißt dort "sitzen". Die Endung «-lar», der Plural der Nomen, bedeutet hier "sie".
  es: «Piso» ist ein Stockwerk, in Spanien auch eine Wohnung. Kurz sagt man "viven arriba".
  de: «Oberen» ist ein Adjektiv vor dem Nomen, die romanischen Zeilen sagen "Stock von oben" oder "darüber". Dem Englischen genügt ein einziges Wort.
  fr: Ein Vokal trennt «au-dessus», darüber, mit ü, von "au-dessous", darunter, mit u.
  it: «Piano» ist ein Stockwerk und heißt auch "langsam" und "leise". Unten ist "di sotto".
  pt: «Andar» ist das Stockwerk und auch das Verb "gehen". «No» heißt "im" und ist keine Verneinung.
  ja: «上» ist ein Nomen, darum verbindet «の» es mit «階». Ohne «彼らは» verstünde man eher "ich wohne oben".
oven-on:
  from: 5da2b0
  labels: ich | lassen | der | Ofen | eingeschaltet
  keywords: Herd, Backofen, vergessen, Küche, ausschalten, Backrohr
  glosses: en:left = ließ | on = an | have = habe
  en: «On» ist hier keine Präposition. Wie unser "an" wirkt es als Adjektiv und beschreibt den Zustand des Ofens.
  tr: Ein eingeschaltetes Gerät ist «açık», offen. "Fırın" ist der Ofen und auch die Bäckerei.
  es: Selbst ein Elektroofen ist "angezündet". In Lateinamerika sagen viele stattdessen "prendido".
  de: «An-» und «-gelassen» werden am Satzende ein Wort. In der englischen und den romanischen Zeilen steht der Ofen zwischen "lassen" und "an".
  fr: «Four» ist der Ofen. «Allumé», angezündet, sagt man von der Kerze bis zum Computer.
  it: «Acceso» richtet sich nach dem Ofen, "la luce" wäre "accesa". Mit Doppel-s heißt "accesso" Zugang.
  pt: Ein eingeschaltetes Gerät ist "verbunden". Mit demselben Verb, "ligar", ruft man jemanden an.
  ja: «-っぱなし» heißt, dass etwas getan und achtlos so gelassen wurde. «だった» zeigt, dass es dir gerade eingefallen ist.
painted-walls:
  from: 1f7324
  labels: ich | streichen | die | Wände | in | weiß
  keywords: renovieren, Farbe, malern, anstreichen, ausmalen, Wand
  glosses: en:painted = strich | ja:painted = strich | have = habe
  en: Hinter dem Nomen ist «white» das Ergebnis, wie bei uns. In "the white walls" wäre es die Farbe von vorher.
  tr: Du streichst die Wände "zu" Weiß. Die Endung «-a» ist dieselbe, die ein Ziel nennt.
  es: Nach «de» ist die Farbe ein Nomen, darum richtet sich «blanco» nicht nach «paredes».
  de: «Weiß» steht ohne Präposition, die romanischen Zeilen haben eine. Ihr Verb heißt außerdem sowohl "streichen" als auch "malen".
  fr: «En» leitet die neue Farbe ein. «Peint» klingt genau wie "pain", Brot.
  it: «Pareti» sind die Wände eines Zimmers. Fürs Weißstreichen gibt es wie unser "weißeln" ein eigenes Verb, "imbiancare".
  pt: Man streicht etwas "von" einer Farbe. Wie Wand und Mauer verteilen sich «paredes» im Haus und "muro" ums Grundstück.
  ja: Die Adverbendung «-く» zeigt das Ergebnis. Mit demselben Verb streicht man Butter und trägt Creme auf.
seen-glasses:
  from: 059204
  labels: du | sehen | meine | Brille
  keywords: Lesebrille, Sonnenbrille, verloren, suchen, verlegt, finden
  glosses: have = hast | my = meine | the = die
  en: «Have you seen» fragt eigentlich, wo sie jetzt ist. «Glasses» steht auch für eine einzige Brille im Plural.
  tr: Der Singular "gözlük" ist ein Ding für «göz-», das Auge. Die Vokalharmonie gibt hier jeder Endung ein ü.
  es: In weiten Teilen Lateinamerikas steht hier die einfache Vergangenheit. In Spanien sagt man "¿has visto mis gafas?".
  de: Eine «Brille» ist im Deutschen ein Singular, wie im Türkischen. Englisch und die romanischen Sprachen setzen sie hier in den Plural.
  fr: «Lunettes» sind wörtlich kleine Monde. Schnell gesprochen wird «tu as» zu "t'as".
  it: «Occhiali» kommt von "occhio", Auge. «Miei» ist der unregelmäßige Plural von "mio".
  pt: Die einfache Vergangenheit «viu» heißt auch "hast gesehen". «Óculos» ist ein Plural, in Brasilien sagen aber viele "meu óculos".
  ja: 'Das Japanische fragt: "Hast du sie nicht gesehen?" Die Verneinung klingt sanfter und erwartet keine bestimmte Antwort.'
close-door-leaving:
  from: 531746
  labels: schließen | die | Tür | wenn | du | hinausgehen
  keywords: schließen, zumachen, hinausgehen, rausgehen, zuziehen, Ausgang
  glosses: en/Close = schließ | tr/kapat = schließ | es/Cierra = schließ | fr/Ferme = schließ | it/Chiudi = schließ | pt/Fecha = schließ | ja/閉めて = schließ
  en: Nach «when» bleibt das Verb im Präsens, auch wenn das Gehen noch bevorsteht. Ein Komma steht nicht.
  tr: Die Endung «-ken» heißt "wenn" oder "während", und ihr Teilsatz steht vorn. Sie hat keine Personalendung, "du" wird mitgedacht.
  es: Weist «cuando» in die Zukunft, steht der Subjuntivo, «salgas». Das einfache "sales" beschriebe eine Gewohnheit.
  de: Das Deutsche teilt das Schließen in «mach» und «zu» und stellt die Tür dazwischen. Alle anderen Zeilen haben ein ungeteiltes Verb.
  fr: «Quand» eröffnet einen Teilsatz mit eigenem Subjekt. Ebenso üblich ist das kürzere "en partant", beim Gehen.
  it: Auf «quando» folgt hier das einfache Präsens. Die Endung von «esci» sagt schon "du".
  pt: Weist «quando» voraus, steht eine besondere Zukunftsform. Hier sieht sie aus wie der Infinitiv, «sair».
  ja: «とき» ist ein Nomen, "Zeit". Hinter dem Verb heißt es "wenn", und dieser ganze Teilsatz steht vor der Bitte.
bread-i-bought:
  from: d516ef
  labels: wo | sein | Brot | das | ich | kaufen
  keywords: Einkauf, Küche, suchen, Laib, Lebensmittel, eingekauft
  glosses: the = das | en:bought = kaufte | pt:bought = kaufte | ja:bought = kaufte | have = habe | en/is = ist | es/está = ist | fr/est = ist | it/è = ist
  en: «I bought» folgt direkt dem Nomen. Anders als bei uns darf das Relativpronomen fehlen, weil das Brot Objekt des Kaufens ist.
  tr: «Aldığım» ist "das ich gekauft habe" in einem Wort. Es steht wie ein Adjektiv vor «ekmek».
  es: «Que» bindet das Kaufen an das Brot und darf nicht fehlen. Die Endung von «compré» sagt, wer es gekauft hat.
  de: Das zweite «das» darf nicht fehlen, anders als im Englischen. Es schickt beide Verben ans Ende, mit «habe» zuletzt.
  fr: «Que» darf nicht fehlen. Es ist das Relativpronomen für ein Objekt, für ein Subjekt steht "qui".
  it: «Che» bindet den Relativsatz an sein Nomen und darf nicht fehlen. Es gilt für Menschen und Dinge.
  pt: «Que» bindet das Kaufen an das Brot und darf nicht fehlen. «Cadê» ist in Brasilien das alltägliche "onde está", wo ist.
  ja: «買った», kaufte, beschreibt das Brot, indem es einfach davorsteht. Ein Relativpronomen hat das Japanische nicht.
eat-if-hungry:
  from: bb2834
  labels: essen | falls | du | sein | hungrig
  keywords: hungrig, Imbiss, bedien dich, essen, Kühlschrank, Appetit
  glosses: fr:have = hast | is-empty = leer-ist | en/Eat = iss | en/you're = du-bist | tr/ye = iss | es/Come = iss | fr/Mange = iss | it/Mangia = iss | pt/Come = iss | pt/estiver = sein-solltest | ja/食べて = iss
  en: Der Teil mit «if» kann vorn oder hinten stehen. Steht er vorn, folgt ihm meist ein Komma.
  tr: Ein Wort reiht «aç-» (hungrig), «-sa-» (falls) und «-n» (du). Die Bedingung kommt zuerst, die Aufforderung zuletzt.
  es: «Si» ohne Akzent heißt "falls", und darauf folgt das einfache Präsens. Hunger hat man, wie bei uns.
  de: «Wenn» schickt «hast» hinter den «Hunger». Auch im Spanischen, Französischen und Italienischen "hat" man Hunger, das Verb bleibt dort aber davor.
  fr: «Si» lässt die Wortstellung seines Teilsatzes, wie sie ist. Man hat Hunger, und «faim» steht wie bei uns ohne Artikel.
  it: '"Falls" heißt «se», "sì" dagegen "ja". Die Bedingung kann auch vorn stehen: "se hai fame, mangia".'
  pt: Nach «se» wird "está" zu «estiver», der Form für das, was sich noch zeigen kann. Hunger haben heißt "mit Hunger sein".
  ja: Die Endung «-たら» heißt "falls" und schließt die Bedingung ab, die vorn steht. Hunger haben heißt einen leeren Bauch haben.
