what-time:
  from: 9d0cd8
  labels: che | ora | essere | esso
  keywords: che ora è, orologio, orario, sa l'ora, ora esatta
  glosses: are = sono
  en: «It» non indica nulla. L'inglese usa «time» sia per l'ora dell'orologio sia per il tempo in generale.
  tr: Alla lettera "ora quanto". Inverti le parole, "kaç saat", e chiedi quante ore.
  es: Quella dell'orologio è la «hora», non il "tiempo". La domanda è al singolare, ma quasi tutte le risposte cominciano con "son las".
  de: Per sapere l'ora il tedesco chiede alla lettera "quanto è tardi?", anche di prima mattina. Va bene pure "wie viel Uhr ist es?".
  fr: Per l'orologio si usa «heure», al singolare. Con "quel temps" chiederesti che tempo fa.
  it: Qui chiediamo al plurale, come il portoghese. Spagnolo e francese usano il singolare.
  pt: Come da noi il soggetto sono le ore, quindi il verbo è il plurale «são». All'una la risposta diventa "é uma hora".
  ja: La domanda di solito si apre con «今», adesso. Sostituisci «何-» con un numero e hai l'ora.
no-time:
  from: 1d2886
  labels: io | non | avere | tempo
  keywords: fretta, impegnato, di corsa, non posso, occupato
  glosses: de/keine = nessuna
  en: Come da noi, qui «time» non ha articolo. "I have no time" ha lo stesso senso e suona un po' più forte.
  tr: Dici che il tuo tempo non esiste, e «yok» contiene tutta la negazione. "Vakit" perde la i davanti a «-im».
  es: Come "tempo", «tiempo» è sia la durata sia il meteo. Quella dell'orologio è la "hora".
  de: Un nome senza articolo di solito si nega con "kein", qui al femminile «keine». È anche il modo abituale di dire che hai da fare.
  fr: Il francese dice "non ho il tempo", cioè quello necessario. Nel parlato veloce diventa "j'ai pas le temps".
  it: Dopo «non ho», «tempo» sta senza articolo, che il francese qui mette. In inglese e in tedesco "tempo" indica il ritmo o la velocità.
  pt: In un periodo pieno i brasiliani dicono anche "estou sem tempo", "sono senza tempo".
  ja: Il soggetto è il tempo, che non esiste. «ない» è il negativo irregolare di "aru", esserci.
back-in-five:
  from: 13aae0
  labels: io | tornare | tra | cinque | minuti
  keywords: torno subito, ritorno, fra, un attimo, aspetta, arrivo
  glosses: back = indietro | return = tornare | come-back = torno
  en: «Be back» è "essere di ritorno", e indica il risultato più che il tragitto. «In» è il nostro "tra".
  tr: La desinenza «-ya», di solito "a", fissa il termine entro cui sarai tornato. Qui «-er-» dà il tono di una promessa.
  es: Per il futuro vicino basta il presente. «Vuelvo» viene da "volver", la cui o diventa ue quando è accentata.
  de: Il tedesco dice "sono di ritorno" e lascia il futuro all'indicazione di tempo. «Zurück» chiude la frase.
  fr: «Dans» è il nostro "tra". "En cinq minutes" direbbe quanto ci vuole, come "in cinque minuti".
  it: Per contare da adesso usiamo «tra», che altrove significa "in mezzo a". Inglese, tedesco, spagnolo e portoghese qui dicono "in".
  pt: Per una promessa basta il presente «volto», torno. "Daqui a", "da qui a", può sostituire «em».
  ja: «で» segue il tempo che ti serve. «戻る» è tornare dov'eri, mentre tornare a casa è "kaeru".
half-past-three:
  from: 3d8dbc
  labels: esso | essere | mezza | dopo | tre | ora
  keywords: tre e trenta, 15:30, orologio, orario, pomeriggio, mezzo
  glosses: are = sono | the = le
  en: La mezza precede l'ora, alla lettera "mezza dopo le tre". Qui non si aggiunge "o'clock", e gli americani dicono più spesso "three thirty".
  tr: «Buçuk» è il "mezzo" che segue un numero. Un mezzo da solo è "yarım".
  es: Come da noi, «son» e «las» sono plurali perché "horas" è sottinteso. La mezza si aggiunge con «y».
  de: "Per la mezza il tedesco conta verso l'ora successiva. «Halb vier» è a metà strada per le quattro: le tre e mezza."
  fr: «Heures» non si può omettere, e il verbo è singolare. Per il pomeriggio gli orari dicono "quinze heures trente".
  it: «Le» sottintende "ore", perciò il verbo è plurale. Con «e mezza» aggiungiamo all'ora passata, mentre il tedesco conta verso quella dopo.
  pt: Qui davanti all'ora non va l'articolo. «Meia» sta per "meia hora", mezz'ora.
  ja: Metti «半», mezza, subito dopo l'ora. Nessuna "e" le unisce.
how-long-takes:
  from: 2be19d
  labels: quanto | a lungo | esso | richiedere
  keywords: durata, quanto dura, tragitto, attesa, minuti, metterci
  glosses: es:takes = tarda | pt:takes = porta | ja:takes = richiede
  en: Qui «long» misura il tempo senza nominarlo. Un'attività "prende" i minuti che consuma.
  tr: «Ne kadar» da solo chiede "quanto", come per un prezzo. Il verbo «sürer», dura, mostra che intendi il tempo.
  es: Come noi, lo spagnolo chiede quanto tempo. «Tarda» è un verbo apposta per "ci mette", e qui non implica ritardo.
  de: Qui il tedesco non usa "nehmen", prendere. «Dauert» vale sia "ci vuole" sia "dura".
  fr: «Combien» vuole «de» davanti a un nome. «Prend» è il normale "prende", usato per il tempo.
  it: Con «ci vuole» il soggetto è il tempo, tanto che diciamo "ci vogliono due ore". Inglese e francese qui usano invece "prendere".
  pt: «Leva» qui è "ci vuole", altrove "porta". Va bene pure "demora", che può far pensare a un'attesa.
  ja: «かかります» si usa sia per il tempo sia per i soldi, quindi in un altro contesto chiede quanto costa.
free-saturday:
  from: d1db6f
  labels: essere | tu | libero | di | sabato
  keywords: disponibile, weekend, impegni, invito, libero, programmi
  glosses: Q-you = Q-tu | en/on = su
  en: I giorni vogliono «on», anche se gli americani spesso lo omettono. Qui «free» significa senza impegni.
  tr: Qui «boş», alla lettera "vuoto", significa "libero". Il giorno non vuole desinenze, e il suo nome significa "il giorno dopo venerdì".
  es: Il giorno vuole l'articolo «el» anche per un sabato solo. "Los sábados" vorrebbe dire ogni sabato.
  de: Il tedesco chiede se hai tempo. "Hast du frei?" chiederebbe se è il tuo giorno di riposo.
  fr: Come da noi, «samedi» da solo è il prossimo. Con l'articolo, "le samedi", indica i sabati in generale.
  it: Il nostro giorno sta da solo, mentre inglese e tedesco qui usano una preposizione e lo spagnolo l'articolo. «Libera» rivela che parli a una donna.
  pt: «No» è "nel". «Sábado» è maschile, mentre i giorni dal lunedì al venerdì sono femminili e vogliono "na".
  ja: Chiedi se il sabato è libero, come faresti per un posto. «土曜日» è il giorno di Saturno, in giapponese "stella della terra".
what-day:
  from: e69aeb
  labels: che | giorno | essere | oggi
  keywords: data, quanti ne abbiamo, calendario, settimana
  glosses: one = si
  en: Così si chiede il giorno della settimana. Per il numero chiedi "what's the date?".
  tr: Alla lettera "oggi, tra i giorni, che cosa?". «Bugün» è a sua volta "bu" (questo) più "gün" (giorno).
  es: «Día» è maschile nonostante la a finale. La risposta può essere il giorno della settimana o la data.
  de: Il tedesco chiede "quale" giorno, e «-er» si accorda con il maschile «Tag». Sentirai anche "welchen Tag haben wir?".
  fr: 'Alla lettera "siamo che giorno?", con «on» per il "noi" del parlato. La risposta è analoga: "on est lundi".'
  it: Ci basta "è", mentre qui l'inglese aggiunge un soggetto fittizio e il francese dice "siamo". Il giapponese ha domande diverse per giorno e data.
  pt: 'Può chiedere la data o il giorno della settimana. I giorni feriali sono numerati: lunedì è "segunda", martedì "terça".'
  ja: «何曜日» chiede solo il giorno della settimana. Il giorno del mese ha un interrogativo suo, "nannichi".
wait-moment:
  from: 63b6bb
  labels: aspettare | un | attimo | per favore
  keywords: momento, attenda, un secondo, un minuto, pazienza, attendere
  glosses: you = Lei
  en: Davanti a una durata «wait» può fare a meno di "for". "One moment, please" è una versione più morbida.
  tr: Il turco chiede un minuto, e «bir dakika» da solo significa "un attimo". «-yin» rende cortese l'ordine.
  es: Il verbo "esperar" significa sia "aspettare" sia "sperare". Un amichevole "momentito" fa sembrare più breve l'attesa.
  de: «Bitte» sta comodamente in mezzo. Qui la durata va all'accusativo, da cui «einen».
  fr: «Attendez» è il nostro "attenda". «Un instant» promette un'attesa più breve di "un moment".
  it: Noi chiediamo «un attimo», dove inglese, spagnolo, tedesco e portoghese qui dicono "momento". «Aspetti» è l'imperativo del Lei, mentre l'inglese ha una forma sola.
  pt: «Aguarde» è l'"attenda" di sportelli e centralini. Gli amici dicono "espera aí", spesso ridotto a "peraí".
  ja: È ciò che il personale dice ai clienti. «少々» è un "un po'" formale, e il segno «々» ripete il carattere precedente.
get-up-early:
  from: b000d8
  labels: io | sempre | alzarsi | presto
  keywords: svegliarsi, mattina, mattiniero, abitudine, alba
  glosses: get = vado | fr/lève = alzo
  en: «Always» precede il verbo ed «early» lo segue. «Get up» è alzarsi dal letto, "wake up" solo svegliarsi.
  tr: «-ar-» indica ciò che fai di norma. Lo stesso verbo si usa per un autobus o un aereo che parte.
  es: Come da noi, ci si alza con un riflessivo. Lo spagnolo ha anche un verbo apposta, "madrugar", per alzarsi prestissimo.
  de: Il verbo "aufstehen", alzarsi, si spezza in due, e i due avverbi stanno tra «stehe» e «auf».
  fr: Come da noi ci si alza, con «me lève». Qui «toujours» segue il verbo e non può stare subito dopo «je».
  it: «Mi alzo» è riflessivo, a differenza di inglese e tedesco. E «presto» vale sia "di buon'ora" sia "tra poco", che l'inglese distingue con "early" e "soon".
  pt: 'Il brasiliano parlato spesso toglie il riflessivo a «levanto». Il Portogallo lo tiene: "levanto-me sempre cedo".'
  ja: «起きる» vale sia svegliarsi sia alzarsi. «早く» significa "presto", ed è l'avverbio ricavato dall'aggettivo "hayai".
hurry-late:
  from: e9a077
  labels: sbrigarsi | esso | essere | tardi
  keywords: muoviti, veloce, fretta, dai, ritardo, spicciati
  glosses: yourself = ti | hurry = sbriga | do = fa'
  en: «Up» aggiunge urgenza, non una direzione. «It's late» riguarda l'ora, mentre "we're late" è "siamo in ritardo".
  tr: «Acele et» significa "sbrigati", e «geç oldu» "si è fatto tardi". «Et» è l'imperativo di "etmek", fare, e «acele» è la fretta.
  es: «Apúrate» è latinoamericano; in Spagna si dice "date prisa". Come nome, «tarde» è il pomeriggio.
  de: Come da noi il verbo è riflessivo, quindi «dich» non si può omettere. A più amici si dice "beeilt euch".
  fr: Il verbo è riflessivo, quindi vuole «toi». Come da noi, «tard» è per l'ora, mentre una persona è "en retard".
  it: In «sbrigati» il riflessivo «-ti» si salda all'imperativo. E "è tardi" non ha soggetto, mentre inglese, tedesco e francese ne mettono uno fittizio.
  pt: «Anda logo», alla lettera "cammina subito", mette fretta a qualcuno qualunque cosa stia facendo. In Portogallo si dice "despacha-te".
  ja: «遅い» significa sia "tardi" sia "lento". «時間» lo riferisce all'orologio, perché "mō osoi" da solo è di solito "è troppo tardi".
starts-at-eight:
  from: b8984b
  labels: il | concerto | iniziare | a | otto | ore
  keywords: cominciare, comincia, spettacolo, orario, inizio, sera
  glosses: the = le | show = spettacolo | at-the = alle
  en: Per un evento in programma si usa spesso il presente semplice, anche se è futuro. L'ora non ha articolo, e "o'clock" è facoltativo.
  tr: «-de» significa "a" per le ore come per i luoghi. Davanti al numero puoi mettere "saat", ora.
  es: 'Come da noi le ore vogliono il femminile plurale «las», per "las horas". Solo l''una è singolare: "a la una".'
  de: Con gli orari «um» significa "alle", anche se altrove è "intorno". «Uhr» è la parola per orologio.
  fr: Qui dopo il numero serve «heures». La locandina di uno spettacolo serale direbbe "20 h".
  it: «Alle» è plurale perché sottintende "ore", come in spagnolo e portoghese. Il francese qui dice "heures".
  pt: In Brasile un concerto pop è uno «show», e "concerto" è quello classico. L'accento su «às» mostra la fusione, come in "alle".
  ja: «に» segue un orario. «始まります» si dice di qualcosa che comincia; se lo cominci tu è "hajimemasu".
arrived-hour-ago:
  from: 16e4a5
  labels: io | arrivare | una | ora | fa
  keywords: arrivato, arrivo, prima, da un'ora, poco fa
  glosses: an = una | arrived = arrivai | de:arrived = arrivata | fr:arrived = arrivata | it:am = essere
  en: «Ago» segue la durata, come "fa". Si dice «an» anziché "a" perché la h di «hour» è muta.
  tr: «Önce» è sia "prima" sia "fa". Arrivare dove sei adesso è semplicemente "venire".
  es: Anche lo spagnolo usa il verbo "fare", «hace», ma lo mette prima della durata.
  de: «Vor», altrove "davanti", qui significa "fa" e viene prima. Come da noi, arrivare forma il passato con «bin», sono.
  fr: «Il y a», c'è, significa "fa" davanti a una durata. Un uomo scrive "arrivé".
  it: Mettiamo «fa» dopo la durata, come l'inglese. Spagnolo, francese, portoghese e tedesco mettono prima il loro equivalente.
  pt: Qui, con il verbo al passato, «há» significa "fa". Nel parlato sentirai anche "faz uma hora" e "uma hora atrás".
  ja: «一時間» è la durata di un'ora, mentre "ichiji" è l'una. «前» qui è "fa", altrove anche "davanti".
nine-to-five:
  from: 05e360
  labels: io | lavorare | da | nove | a | cinque
  keywords: orario di lavoro, ufficio, turno, orario, fino alle
  glosses: from-the = dalle | to-the = alle
  en: Per le ore bastano i numeri, senza articolo. "A nine-to-five" è diventato il nome di ogni normale lavoro d'ufficio.
  tr: «-dan» è "da". Il punto d'arrivo richiede due pezzi, la desinenza «-e» e la parola «kadar», come "fino a".
  es: Nella coppia «de» e «a» le ore perdono il solito "las". Ritorna in "desde las nueve hasta las cinco".
  de: Un intervallo va «von» un'ora «bis» un'altra, senza articoli. Un orario scritto direbbe "9 bis 17 Uhr".
  fr: 'Un solo «heures» può servire a entrambi i numeri, anche se molti lo ripetono. Le 24 ore sono comuni anche a voce: "de neuf heures à dix-sept heures".'
  it: Ogni ora tiene il suo articolo, fuso in «dalle» e «alle», come in portoghese. Inglese, spagnolo e tedesco qui usano i numeri senza articolo.
  pt: Come "dalle" e "alle", «das» e «às» nascondono un articolo plurale che sottintende "horas".
  ja: «から» e «まで» seguono ciascuno la propria ora. Nove è di solito "kyū", ma le nove sono sempre "kuji".
birthday-in-may:
  from: 78fefe
  labels: mio | compleanno | essere | in | maggio
  keywords: nato, mese, data, festa, compiere gli anni
  en: Un mese vuole «in», ma una data precisa vuole "on", come in "on May third". I mesi hanno la maiuscola.
  tr: '"Mio" va sulla seconda metà di "nascita giorno". Dopo la s la desinenza per "in" si indurisce da "-da" a «-ta».'
  es: «Cumpleaños» è alla lettera "compie anni". Finisce in s ma qui è singolare.
  de: In tedesco si "ha compleanno", senza articolo. Il mese invece lo vuole, nascosto in «im».
  fr: «Anniversaire» da solo è il compleanno. Per l'anniversario di nozze si aggiunge "de mariage".
  it: Con i mesi usiamo spesso «a», dove inglese, spagnolo, tedesco, francese e portoghese qui dicono "in". E qui il possessivo vuole l'articolo.
  pt: «Aniversário» è anzitutto il compleanno. In Portogallo si dice spesso "faço anos", faccio anni.
  ja: I mesi sono numerati, quindi «五月» è "mese cinque". Il compleanno semplicemente "è maggio", senza preposizione.
watch-slow:
  from: e99a64
  labels: mio | orologio | essere | indietro
  keywords: ritardo, ritarda, ora sbagliata, lento, regolare
  glosses: late = in-ritardo | en/slow = lento
  en: 'Un orologio «slow», alla lettera "lento", è indietro: segna un''ora precedente a quella giusta, anche se ticchetta alla velocità normale.'
  tr: L'orologio "resta indietro". «Saat-» è una parola sola per l'orologio e per l'ora.
  es: Come da noi l'orologio è «atrasado», indietro, e non "lento". Uno che è avanti è "adelantado".
  de: Un orologio che è indietro alla lettera "va dopo", dal verbo separabile "nachgehen". Se è avanti si dice "geht vor".
  fr: Basta un verbo, «retarde», a dire che è indietro. Se è avanti di' "ma montre avance".
  it: Per noi è «indietro», per l'inglese è "lento". E «orologio» vale al polso e al muro, mentre inglese e francese hanno due parole.
  pt: L'orologio è «atrasado», la stessa parola di una persona o di un autobus in ritardo.
  ja: «遅れてる» è un verbo, "è rimasto indietro", usato anche per i treni in ritardo. «時計» è un orologio qualsiasi.
every-ten-minutes:
  from: 60655d
  labels: esso | passare | ogni | dieci | minuti
  keywords: autobus, ogni quanto, frequenza, orario, corse
  glosses: all = tutti | fr/les = le
  en: Qui «runs», alla lettera "corre", significa che l'autobus passa. Come "ogni", «every» di norma vuole il singolare, ma con un numero accetta «minutes».
  tr: La frequenza è alla lettera "uno in dieci minuti", con «-da bir». In turco «on» è il numero dieci.
  es: Come da noi, l'autobus "passa". «Cada», come "ogni", non cambia mai per genere o numero.
  de: L'autobus è «er», lui, perché "Bus" è maschile. Per questo intervallo si usa «alle», alla lettera "tutti".
  fr: Per "ogni dieci minuti" il francese dice alla lettera "tutti i dieci minuti". «Toutes» è femminile perché lo è «minutes».
  it: Ci basta «ogni», dove francese e tedesco qui dicono "tutti". E l'autobus resta sottinteso, senza pronome.
  pt: Qui l'intervallo vuole «a» davanti a «cada». I brasiliani dicono anche "de dez em dez minutos", di dieci in dieci minuti.
  ja: «おきに» segue l'intervallo. Letto "jūbun" anziché "juppun", «十分» significa "abbastanza".
not-ready:
  from: f3f3cb
  labels: io | essere | non | pronto | ancora
  keywords: pronta, aspetta, finito, un attimo, prepararsi
  en: «Yet» va in fondo e lascia intendere che le cose cambieranno. "Still not ready" suonerebbe impaziente.
  tr: Un aggettivo si nega con la parola a sé «değil-», che poi prende la desinenza per "io".
  es: Con «estoy», «listo» significa "pronto", ma con "soy" significa "sveglio, furbo". Una donna dice "lista".
  de: «Noch nicht» è "ancora non". «Fertig» significa sia "pronto" sia "finito".
  fr: «Pas encore» è "non ancora" e può essere una risposta intera. Una donna dice "prête", facendo sentire la t.
  it: «Pronto» inganna chi parla spagnolo, lingua in cui di solito significa "tra poco". Mettiamo "ancora" dopo il verbo, mentre spagnolo e portoghese qui lo mettono in testa.
  pt: «Ainda não», "ancora non", apre la frase. Una donna dice "pronta".
  ja: È la preparazione a non essere completa. «まだ» con «-てない» è il normale "non ancora" informale.
since-when:
  from: 0a32c6
  labels: da | quando | tu | sapere | lo
  keywords: da quanto, scoprire, notizia, segreto, saputo
  en: Con «since», uno stato che dura dal passato vuole «have» con «known», non il presente. «Since when» suona sorpreso; la domanda neutra è "how long".
  tr: «Beri», da, viene dopo la sua espressione e le impone la desinenza «-dan». "Quando" è alla lettera "che tempo".
  es: Come da noi il sapere dura ancora, quindi «sabes» è al presente. «Lo» sta per la notizia.
  de: Qui «seit» va con il presente, come "da". Il "quando" delle domande è «wann», non "wenn".
  fr: Il francese colloquiale fa un'affermazione e mette «depuis quand» in fondo. Il verbo resta al presente.
  it: Ci bastano «da» e il presente, dove l'inglese vuole un tempo composto. «Lo» precede il verbo, e l'inglese qui lo tace.
  pt: Si sa "di" una notizia, e «disso» fonde "de" con "isso". Il tempo è il presente, come da noi.
  ja: «から» è "da", per i luoghi e per i tempi. Il passato «知ってた» fa capire che l'altro lo sapeva prima che tu lo scoprissi.
come-before-noon:
  from: 033684
  labels: venire | prima di | mezzogiorno
  keywords: mattina, dodici, in mattinata, presto, appuntamento
  glosses: you = Lei | es/antes = prima | pt/antes = prima | tr/önce = prima | en/Come = venga | tr/gelin = venga | es/Venga = venga | de/Kommen = venga | fr/Venez = venite | pt/Venha = venga
  en: «Noon» sono le dodici esatte, senza articolo. "By noon" è "entro mezzogiorno".
  tr: «Önce», prima, segue il nome, che prende «-den», da. «Gelin» è l'imperativo di cortesia "venga", e anche la parola per "sposa".
  es: «Antes» vuole "de", che si fonde con l'articolo in «del». «Venga» è uguale al nostro imperativo di cortesia.
  de: Il tedesco nomina l'ora, perché "Mittag" può coprire tutta la fascia del pranzo.
  fr: «Midi» funziona come un orario e non ha articolo. Qui «avant» è "prima", non "avanti"; per il luogo c'è "devant".
  it: «Prima» vuole «di», che inglese, tedesco e francese qui non usano. «Mezzogiorno» sta senza articolo, a differenza di spagnolo e portoghese.
  pt: «Meio-dia» è "mezzo giorno" e tiene l'articolo, che si unisce a "de" in «do».
  ja: «前» segue il momento a cui si riferisce. «お昼» è sia mezzogiorno sia il pranzo; le dodici in punto sono "shōgo".
talk-after-dinner:
  from: f832b5
  labels: noi | parlare | dopo | la | cena
  keywords: più tardi, chiacchierare, discutere, stasera, parlarne
  glosses: 'one = si | de/dem = il | fr/le = il | pt/do = del : di + il'
  en: La «'s» di «let's» sta per "us", noi, non per "is". I nomi dei pasti di norma non hanno articolo.
  tr: «-alım» esprime una proposta. «Yemek-» è un pasto qualsiasi, e si aggiunge "akşam", sera, solo se non è chiaro quale.
  es: Una vocale trasforma "hablamos", noi parliamo, nella proposta «hablemos». «Después» vuole «de» davanti a un nome.
  de: «Lass uns» introduce la proposta, e il verbo va in fondo. «Essen» è un pasto qualsiasi; la cena è "Abendessen".
  fr: Tra amici si propone con «on» e il presente. In Québec e in Belgio «dîner» è il pranzo.
  it: «Parliamo» è sia affermazione sia proposta. «Dopo cena» sta senza articolo, che spagnolo, francese, portoghese e tedesco qui mettono.
  pt: A esprimere la proposta è «vamos», alla lettera "andiamo". «Jantar» è sia "cena" sia "cenare".
  ja: «後» è un nome, quindi si parla "nel dopo della cena". La o lunga di «話そう» esprime una proposta informale.
time-flies:
  from: ed6b16
  labels: il | tempo | passare | così | in fretta
  keywords: vola, veloce, velocemente, volare, di già
  glosses: by = oltre | what = che | de/Die = la
  en: Il tempo in generale non vuole "the". «Fast» è già un avverbio e non prende mai "-ly".
  tr: Davanti a «çabuk», «ne», che cosa, diventa un "come" esclamativo. Il verbo resta in fondo.
  es: L'esclamazione si apre con «qué rápido», che manda in fondo il soggetto «el tiempo».
  de: «Ver-» aggiunge a «-geht», va, l'idea di "via". Come da noi, anche il tempo in generale vuole l'articolo, «die».
  fr: Qui, davanti all'avverbio, «si» significa "così", non "se". Come da noi, il tempo in generale, «temps», vuole l'articolo.
  it: Con «in fretta» usiamo due parole dove alle altre lingue qui ne basta una. E diamo al tempo l'articolo, che l'inglese qui non mette.
  pt: L'aggettivo «rápido» fa anche da avverbio. «Tão» è il "così" delle qualità, "tanto" quello delle quantità.
  ja: «の» trasforma "il tempo passa" in un nome, ed è quel passare a essere veloce. Il sentimento sta in «ね».
two-days-left:
  from: 778aca
  labels: solo | due | giorni | restare
  keywords: restano, conto alla rovescia, scadenza, mancare, tra poco
  glosses: are = sono | left = rimasti | but = che | are-lacking = mancano | remain = restano
  en: 'Qui «left» significa "rimasti", non "sinistra": viene dal verbo "leave", lasciare.'
  tr: Per i giorni che mancano il turco dice che "sono rimasti", al passato. Dopo un numero «gün» non prende il plurale.
  es: «Quedan», restano, è plurale perché il soggetto sono i giorni, anche se vengono dopo.
  de: «Es» occupa solo il primo posto, e «bleiben» si accorda con «Tage». «Nur noch» dice che prima erano di più.
  fr: «Ne» e «que» insieme significano "solo", come in "non resta che". «Reste» rimane singolare dopo il soggetto fittizio «il».
  it: Nel conto alla rovescia per noi i giorni "mancano", come in portoghese. Inglese, spagnolo, tedesco e francese qui dicono che "restano".
  pt: Come da noi, i giorni "mancano". «Dois» è maschile come «dias»; con le settimane sarebbe "duas".
  ja: '«しか» vuole sempre una negazione: "non ci sono che altri due giorni". «二日» ha la lettura irregolare "futsuka".'
tomorrow-holiday:
  from: 2d779d
  labels: domani | essere | una | festa
  keywords: festivo, giorno festivo, festività, chiuso, ponte, vacanza
  glosses: de/ein = un | fr/un = un
  en: Negli Stati Uniti «a holiday» è un giorno festivo. In Gran Bretagna può essere anche una vacanza.
  tr: «Tatil» è ogni periodo libero, vacanze comprese. «Resmî», ufficiale, ne fa un giorno festivo.
  es: 'Attento: «feriado» è festivo, il contrario del nostro "feriale". In Spagna e in Colombia si dice "festivo".'
  de: Il «Feiertag» è un "giorno di festa", quando quasi tutti i negozi chiudono. Le tue ferie sono "Urlaub".
  fr: «Férié» significa festivo, il contrario del nostro "feriale". Il parlato nomina il giorno e poi lo riprende con «c'est».
  it: 'Ci basta togliere l''articolo: «è festa» è un giorno festivo, "una festa" un party. Inglese, tedesco e francese qui l''articolo lo mettono.'
  pt: «Feriado» è un giorno festivo, non feriale, mentre "férias" sono le vacanze. Qui l'articolo non si usa.
  ja: «祝日» è una festa nazionale. Il carattere «日», giorno, qui compare due volte e si legge ogni volta in modo diverso.
train-on-time:
  from: 63dd84
  labels: il | treno | arrivare | in orario
  keywords: puntuale, puntualità, ritardo, ferrovia, stazione
  glosses: arrived = arrivò | fr:arrived = arrivato | the = la
  en: «On time» è "in orario". "In time" è "in tempo" per qualcos'altro.
  tr: «Zamanında» è "al suo tempo", fatto di «zaman-» (tempo), «-ın-» (suo) e «-da» (a).
  es: «A tiempo» vale sia "in orario" sia "in tempo". La «-ó» accentata segna il passato; "llego" sarebbe "arrivo".
  de: «Pünktlich», come "puntuale", viene da "Punkt", punto. Sta tra le due metà di "ankommen", arrivare.
  fr: In orario è «à l'heure», con la parola per "ora". "À temps" significa invece "in tempo".
  it: Noi nominiamo l'«orario», come il portoghese, mentre inglese e spagnolo qui dicono "tempo". E l'ausiliare è "essere", come in francese.
  pt: «No horário» è "nell'orario". In Portogallo il treno è il "comboio" e arriva "a horas".
  ja: «-通り» dopo un nome significa "proprio come stabilito", qui dall'orario. «電車» è alla lettera "veicolo elettrico".
slept-all-day:
  from: 97d351
  labels: io | dormire | tutto | il | giorno
  keywords: stanco, sonno, letto, giornata intera, fuso orario, pisolino
  glosses: en:slept = ho-dormito | pt:slept = ho-dormito | fr/la = la
  en: «All day» non vuole né "the" né "for". È un giorno intero, a differenza di "every day", ogni giorno.
  tr: «Bütün gün» non prende desinenze per indicare la durata. Con "her" al posto di «bütün» sarebbe "ogni giorno".
  es: Come da noi, l'articolo viene dopo «todo». Al plurale, "todos los días" significa "tutti i giorni".
  de: «Den ganzen Tag» è all'accusativo, che indica la durata senza alcuna preposizione.
  fr: «Journée» è il giorno come durata, "jour" quello che si conta, proprio come "giornata" e "giorno".
  it: Mettiamo «tutto» prima dell'articolo, mentre il tedesco qui dice "l'intero giorno". «Ho dormito» vale per oggi e per anni fa, a differenza del passato composto inglese.
  pt: L'ordine conta. «O dia todo» è tutto il giorno, ma "todo dia" è ogni giorno.
  ja: «-中», letto "jū", significa "per tutta la durata". «寝てた» può anche voler dire che sei solo rimasto a letto.
next-week-better:
  from: e2e6c2
  labels: la | prossima | settimana | essere | meglio
  keywords: rimandare, spostare, appuntamento, preferire, ventura
  glosses: that = che | good = bene | coming = ventura
  en: «Next week» si conta da adesso e non ha articolo. "The next week" è la settimana successiva a un altro momento.
  tr: «Gelecek», prossima, è alla lettera "che verrà". "Meglio" è un regolare "più bene", e «olur» lo attenua in una proposta.
  es: Come da noi, qui «próxima» vuole l'articolo. Altrettanto comune è "la semana que viene", la settimana che viene.
  de: «Passt», alla lettera "si adatta", dice che una data va bene. «Nächste» qui è "prossima"; significa anche "la più vicina", essendo il superlativo di "nah".
  fr: «Prochaine» segue «semaine». «Mieux» è il nostro "meglio", mentre "meilleur" è "migliore".
  it: Mettiamo per primo il giudizio, «è meglio», e in fondo, in risalto, la proposta. Le altre lingue qui cominciano dalla settimana.
  pt: La prossima settimana è la "settimana che viene". Il brasiliano parlato spesso omette l'articolo davanti.
  ja: Gli aggettivi non hanno comparativo. «のほうが» sceglie un lato, e tu dici che quel lato è buono.
come-anytime:
  from: feb6b8
  labels: venire | quando | tu | volere
  keywords: in qualsiasi momento, visita, invito, passare, a trovarmi
  glosses: that = che
  en: «-ever» allarga "when" a qualsiasi momento. «Want» resta al presente anche se la visita è futura.
  tr: Alla lettera "il tuo voluto momento, vieni". «-diğin» trasforma "vuoi" in una descrizione di «zaman».
  es: Il congiuntivo «quieras» lascia aperto il momento, e dà al semplice «cuando» il senso di "in qualunque momento".
  de: «Wann» lascia aperto il momento. Cambia una vocale, "wenn du willst", e significa "se vuoi".
  fr: 'Come da noi basta il semplice «quand». Il francese curato può usare il futuro: "quand tu voudras".'
  it: Ci basta l'indicativo, «quando vuoi». Spagnolo e portoghese qui usano un congiuntivo, l'inglese un "quando" rafforzato.
  pt: «Quiser» è il congiuntivo futuro, che il portoghese usa dopo «quando» per un momento ancora da venire.
  ja: Inviti a venire in un "momento gradito". «ね» addolcisce la richiesta in un invito.
set-alarm:
  from: 0e263b
  labels: tu | mettere | la | sveglia
  keywords: puntare, impostare, svegliarsi, mattina, allarme
  glosses: did = aus. | fr:put = messo | pt:put = hai-messo | de/gestellt = messo | de/den = lo | pt/o = lo | ja/かけた = messo | fr/le = il
  en: Il passato sta in «did». «Set» non lo mostrerebbe comunque, perché anche al passato è «set».
  tr: Il verbo "kurmak" qui è mettere la sveglia, altrove anche caricare un orologio. In questo passato il "tu" resta sul verbo, e «mu» sta da solo.
  es: Come da noi, la sveglia si "mette". «Pusiste» è il passato irregolare di "poner".
  de: Il «Wecker», alla lettera "svegliatore", è la sveglia, anche sul telefono. In tedesco "Alarm" avverte di un pericolo, come "allarme".
  fr: «Réveil» è sia il risveglio sia l'orologio che lo provoca. «Mis» viene da "mettre", mettere.
  it: Noi distinguiamo la «sveglia» dall'allarme, come in tedesco e in francese. Inglese, spagnolo e turco qui dicono "allarme".
  pt: «Despertador», sveglia, viene da "despertar", svegliare. Sul telefono si chiama anche "alarme".
  ja: «目覚まし» è la sveglia, alla lettera "sveglia-occhi", da "mezamashi-dokei". Nel parlato informale la particella dell'oggetto che lo segue cade.
first-time:
  from: 3a051b
  labels: esso | essere | la | mia | prima | volta
  keywords: mai prima, principiante, nuovo, esordio, visita
  glosses: my = mia | time-my = volta-mia | this = questa | de/das = il
  en: Qui «time» è una volta che si può contare. L'inglese usa la stessa parola per "tempo", "ora" e "volta".
  tr: «Benim» e la desinenza «-im» dicono entrambi "mia". «Sefer-» è una volta, e anche una corsa in un orario.
  es: Quella che si conta è una «vez», non "tiempo". È femminile, da cui «primera».
  de: La volta è «Mal», non "Zeit". La stessa parola è dentro "einmal", una volta.
  fr: Il francese di solito dice "la" prima volta, senza possessivo. «Fois» ha la s anche al singolare.
  it: Per le occasioni abbiamo «volta», mentre l'inglese qui usa la parola per "tempo". E sommiamo articolo e possessivo, come il portoghese.
  pt: «Vez» qui è "volta", altrove anche "turno". Togli «primeira» e stai dicendo "tocca a me".
  ja: «初めて» da solo significa "per la prima volta", senza una parola per "volta". È parente del saluto "hajimemashite".
almost-midnight:
  from: 52d0fe
  labels: esso | essere | quasi | mezzanotte
  keywords: tardi, notte, dodici, ora di dormire, le ventiquattro
  en: «Midnight» sono le dodici esatte. "The middle of the night" è più vago, come "nel cuore della notte".
  tr: Mezzanotte è "la metà della notte". «Neredeyse» viene da "nerede", dove, ma significa "quasi".
  es: Come da noi, «medianoche» vuole il singolare «es», a differenza di "son las doce". «Ya» aggiunge che il tempo è volato.
  de: «Fast» significa "quasi". «Mitternacht» unisce "metà" e "notte", come la nostra mezzanotte.
  fr: Per dire che ora è si usa di norma «il est». «Minuit» sostituisce sia il numero sia la parola "heures".
  it: Con «mezzanotte» passiamo al singolare, e non ci serve un soggetto. Inglese, tedesco e francese ne mettono uno prima del verbo e di «quasi».
  pt: «Meia» è femminile come «noite», mentre mezzogiorno è il maschile "meio-dia".
  ja: Il giapponese dice che tra poco sono le dodici di notte. "Mayonaka" è il cuore della notte più che un orario.
until-when:
  from: 8988e2
  labels: fino a | quando | Lei | restare
  keywords: rimanere, partenza, soggiorno, durata, quanto resta
  glosses: are = essere
  en: L'inglese chiede la durata del soggiorno, anche quando si aspetta una data. "Until when" si capisce, ma suona rigido.
  tr: «Kadar» significa "fino" quando la parola prima ha la desinenza per "a", qui «-a». «Ne zaman-» è "che tempo", cioè quando.
  es: Restare in un posto è il riflessivo "quedarse", come "fermarsi". Senza «se», «queda» significa "rimane d'avanzo" o "si trova".
  de: «Bis wann» conta come un blocco, quindi il verbo è comunque al secondo posto. Per i programmi basta il presente.
  fr: «Restez» è proprio "restate". «Jusqu'à» è "jusque" unito ad "à", come il nostro "fino a".
  it: Da noi un ospite «si ferma», dove inglese, tedesco e francese qui dicono "restare". E per «fino a» usiamo due parole, mentre a spagnolo e tedesco ne basta una.
  pt: Il presente «fica» vale per un programma futuro. «Até» è lo stesso "fino a" del saluto "até logo".
  ja: «いらっしゃいます» è il verbo rispettoso per trovarsi in un posto. Non si usa mai per sé, quindi "Lei" non serve.
when-museum-opens:
  from: 6878de
  labels: quando | il | museo | aprire
  keywords: orario, apertura, a che ora, galleria, visita, mostra
  en: «Does» fa la domanda e prende la -s, quindi «open» resta nudo. "When is it open?" chiede tutto l'orario di apertura.
  tr: «Kaçta», alla lettera "a quanto", chiede un orario. «-ıl-» mostra che il museo si apre, anziché aprire qualcosa.
  es: Come da noi, il verbo segue subito «cuándo» e il museo va in fondo. Per l'ora esatta chiedi "¿a qué hora abre?".
  de: Il verbo sta al secondo posto, subito dopo «wann». Nel parlato sentirai anche "wann macht das Museum auf?".
  fr: Dopo «quand» un nome soggetto può seguire il verbo. «Musée» è maschile anche se finisce in «-ée».
  it: Mandiamo il soggetto in fondo e lasciamo «quando» accanto al verbo. Inglese, turco e portoghese qui mettono il museo prima di "aprire".
  pt: I brasiliani spesso tengono il soggetto prima del verbo, anche dopo «quando». Per l'ora esatta comincia con "que horas".
  ja: «何時に» chiede l'ora e sta dove andrà la risposta. Un museo d'arte ha un nome suo, "bijutsukan".
wait-until-back:
  from: ee79b6
  labels: aspettare | finché | io | tornare
  keywords: aspettami, ritorno, resta qui, fino a quando, attendere
  glosses: back = indietro | that = che
  en: Qui, dopo «until», il verbo resta al presente, senza il nostro "non". Nel parlato «until» si accorcia spesso in "till".
  tr: La frase con "finché" viene prima e finisce in «-ene kadar». Quella forma non ha desinenza personale, quindi «ben» dice chi torna.
  es: «Hasta» vuole «que» davanti a una frase. Il ritorno è futuro, quindi «vuelva» è congiuntivo. Aggiungi "yo" se non è chiaro chi torna.
  de: «Bis» manda il verbo in fondo alla sua frase, dove «zurück-» e «-komme» restano uniti. La virgola è obbligatoria.
  fr: Dopo «attends» basta «que» con il congiuntivo, come in "aspetta che torni". Il completo "jusqu'à ce que" è più pesante.
  it: Dopo «finché» qui mettiamo un «non» che non nega nulla. Nelle altre sette frasi la negazione non c'è.
  pt: «Até» regge l'infinito «voltar», che ha un soggetto suo, «eu». Non serve una parola per "che".
  ja: «まで» segue il verbo della sua frase, che viene tutta prima della richiesta. «待ってて» chiede di continuare ad aspettare.
come-if-time:
  from: ade5cf
  labels: io (vengo) | venire | se | io (ho) | avere | tempo
  keywords: forse, invito, dipende, se riesco, se posso
  glosses: will-come = verrò | pt:go = vado
  en: Qui solo la principale vuole "will", e dopo «if» il presente «have» vale da futuro.
  tr: '"Se" è il suffisso «-sa», e la sua frase viene prima. Alla lettera "se il mio tempo ci sarà, verrò".'
  es: Qui «si» vuole il presente, non il futuro. In spagnolo muoversi verso chi ascolta è "andare", non "venire", da cui «iré».
  de: «Wenn» manda «habe» in fondo alla sua frase. Può significare anche "quando", mentre "falls" è solo "se".
  fr: '«Viendrai» è futuro, ma la condizione con «si» resta al presente: «j''ai», non "j''aurai".'
  it: Ai due lati di «se» possiamo usare due presenti o due futuri. In una condizione come questa inglese, spagnolo e francese non usano il futuro.
  pt: «Se» vuole il congiuntivo futuro «tiver» per ciò che può ancora accadere. Qui muoversi verso chi ascolta è "andare", da cui «vou».
  ja: '"Se" è il suffisso «-たら», e la sua frase viene prima. Muoversi verso chi ascolta è «行く», andare, non "venire".'
