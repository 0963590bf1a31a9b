what-time:
  from: 9d0cd8
  labels: que | hora | ser | suj. vazio
  keywords: relógio, horário, hora certa, tem horas
  glosses: are = são | en/it = suj.-vazio | de/es = suj.-vazio | fr/il = suj.-vazio
  en: «It» não aponta para nada. O inglês usa «time» para a hora do relógio e para o tempo em geral.
  tr: Literalmente, "hora quantas". Inverta para "kaç saat" e você pergunta quantas horas algo dura.
  es: A pergunta fica no singular, com «hora». Mas a maioria das respostas começa com o plural "son las".
  de: O alemão pergunta quão tarde é, mesmo de manhã cedo. "Wie viel Uhr ist es?" também serve.
  fr: O relógio pede «heure», no singular. Perguntar "quel temps" seria falar do clima.
  it: O italiano pergunta no plural, como nós. O singular "che ora è?" também está certo.
  pt: As horas são o sujeito, daí o plural «são», como em italiano. Inglês, alemão e francês usam o singular e um sujeito vazio.
  ja: A pergunta costuma abrir com «今», "agora". Troque «何-» por um número e você tem a hora.
no-time:
  from: 1d2886
  labels: eu | não | ter | tempo
  keywords: ocupado, pressa, correria, sem tempo, não posso
  glosses: it/ho = tenho | de/habe = tenho | fr/ai = tenho | de/keine = nenhuma
  en: «Time» aqui não leva artigo. "I have no time" significa o mesmo e soa um pouco mais forte.
  tr: O turco diz "meu tempo não existe", e «yok» contém toda a negação. "Vakit" perde o i antes de «-im».
  es: «Tiempo» é a duração e também o clima, como em português. O do relógio é "hora".
  de: Substantivo sem artigo costuma ser negado com "kein", aqui o feminino «keine». É também o jeito usual de dizer "estou ocupado".
  fr: O francês diz "não tenho o tempo", o necessário para aquilo. Na fala rápida, vira "j'ai pas le temps".
  it: «Tempo» é igual ao nosso. Dispensa artigo depois de «non ho».
  pt: Negamos o verbo, e o tempo vem sem artigo, como em espanhol e italiano. O alemão nega o substantivo, e o francês diz "o tempo".
  ja: O sujeito é o tempo, que não existe. «ない» é a negação irregular de "aru", haver.
back-in-five:
  from: 13aae0
  labels: eu | voltar | em | cinco | minutos
  keywords: já volto, daqui a pouco, rapidinho, retorno, espere
  glosses: be = estar | come-back = volto | ja/戻る = volto
  en: «Be back», "estar de volta", nomeia o resultado, e não o trajeto. «In» conta a partir de agora.
  tr: A terminação «-ya», em geral "a", marca o prazo da volta. «-er-» dá o tom de promessa.
  es: O presente serve para o futuro próximo. «Vuelvo» vem de "volver", cujo o vira ue quando é tônico.
  de: O alemão diz "estou de volta" e deixa o futuro por conta da expressão de tempo. «Zurück» fecha a frase.
  fr: «Dans» é daqui a cinco minutos. "En cinq minutes" diria quanto tempo algo leva.
  it: O tempo a partir de agora pede «tra», que em outros casos é "entre". "Fra" é um equivalente exato.
  pt: O presente «volto» basta para prometer. E o nosso «em» serve para prazo e para duração, que francês e italiano distinguem.
  ja: «で» vem depois do tempo necessário. «戻る» é voltar aonde se estava; voltar para casa é "kaeru".
half-past-three:
  from: 3d8dbc
  labels: suj. vazio | ser | meia | depois de | três | hora
  keywords: trinta, 3h30, relógio, horas, tarde, horário
  glosses: "are = são | the = as | en/It's = suj.-é : suj. vazio + ser | de/Es = suj.-vazio | fr/Il = suj.-vazio"
  en: A meia vem antes da hora, "meia depois das três", sem "o'clock". Os americanos dizem mais "three thirty".
  tr: «Buçuk» é o "meio" que vem depois de um número. Uma metade sozinha é "yarım".
  es: «Son» e «las» estão no plural por causa das "horas" subentendidas, e o artigo é obrigatório. A meia se soma com «y».
  de: O alemão conta em direção à hora seguinte. «Halb vier» é meio caminho para as quatro, ou seja, três e meia.
  fr: Aqui não se omite «heures». Para a tarde, os horários dizem "quinze heures trente".
  it: «Le» vale por "le ore", as horas, por isso o verbo vai no plural. "E mezzo" é tão correto quanto «e mezza».
  pt: Dizemos a hora sem o artigo do espanhol e do italiano. E somamos a «meia» à hora que passou, enquanto o alemão olha para a seguinte.
  ja: Ponha «半», "meia", logo depois da hora. Nenhum "e" liga as duas.
how-long-takes:
  from: 2be19d
  labels: quanto | tempo | isso | levar
  keywords: demora, duração, dura, trajeto, espera, minutos
  glosses: that = isso
  en: «Long», longo, mede aqui o tempo sem a palavra "tempo". A tarefa "toma" os minutos que consome.
  tr: «Ne kadar» sozinho pergunta "quanto", como em um preço. O verbo «sürer», "dura", mostra que se trata de tempo.
  es: «Tarda» é o verbo comum para levar tempo, como "demora", e não implica atraso. É parente de "tarde".
  de: O alemão não usa aqui "nehmen", tomar. «Dauert» serve para quanto algo leva e quanto dura.
  fr: «Combien» pede «de» antes do substantivo. «Prend» é o verbo comum "tomar", usado para o tempo como o nosso "levar".
  it: «Ci vuole» significa "é preciso", e o sujeito é o tempo. Com várias horas, vira "ci vogliono".
  pt: Para nós a tarefa «leva» tempo, com o verbo de carregar. Em inglês e francês a tarefa "toma" tempo, e em alemão e turco, "dura".
  ja: «かかります» serve para tempo e dinheiro, então em outra situação a frase pergunta quanto algo custa.
free-saturday:
  from: d1db6f
  labels: estar | você | livre | em | sábado
  keywords: disponível, fim de semana, planos, convite, compromisso, ocupado
  glosses: 'have = tem | ja/空いてる = vago-está : vago + estar'
  en: Os dias levam «on», que os americanos muitas vezes omitem. «Free» aqui é sem compromissos.
  tr: Entre amigos se pergunta se você está «boş», "vazio". O dia dispensa terminação, e seu nome significa "o dia depois da sexta".
  es: 'Aqui o dia leva o artigo «el» e nenhuma preposição: nada de "en el". "Los sábados" seria todo sábado.'
  de: O alemão pergunta se você tem tempo. "Hast du frei?" perguntaria se você está de folga.
  fr: «Samedi» sozinho é o próximo sábado. Com artigo, "le samedi", são os sábados em geral.
  it: O dia fica sozinho, sem preposição nem artigo. «Libera» se diz a uma mulher, e "libero", a um homem.
  pt: Pomos preposição e artigo, «no», antes de «sábado». O espanhol usa só o artigo; francês e italiano, nada.
  ja: Você pergunta se o sábado está vago, como um assento. «土曜日» é o dia de Saturno, que o japonês chama de "estrela da terra".
what-day:
  from: e69aeb
  labels: que | dia | ser | hoje
  keywords: data, semana, calendário, dia do mês
  glosses: one = a-gente | en/it = suj.-vazio
  en: A pergunta é pelo dia da semana. Para o dia do mês, pergunte "what's the date?".
  tr: Literalmente, "hoje, dos dias, qual?". «Bugün» é "bu" (este) mais "gün" (dia).
  es: «Día» leva acento e é masculino, como o nosso. A resposta pode ser o dia da semana ou a data.
  de: O alemão pergunta "qual" dia, e «-er» concorda com o masculino «Tag». Também se ouve "welchen Tag haben wir?".
  fr: 'Em francês "a gente é" um dia, com «on». A resposta segue o molde: "on est lundi".'
  it: A resposta costuma ser o dia da semana. Para a data, os italianos perguntam "quanti ne abbiamo?", quantos temos?
  pt: 'A mesma pergunta serve para a data e o dia da semana, enquanto a pergunta japonesa é só pelo dia da semana. E os nossos dias úteis têm nome de número: "segunda", "terça".'
  ja: «何曜日» pergunta só o dia da semana. O dia do mês tem seu próprio interrogativo, "nannichi".
wait-moment:
  from: 63b6bb
  labels: esperar | um | momento | por favor
  keywords: espere, instante, minuto, segundo, peraí, paciência
  glosses: tr/bekleyin = espere | en/Wait = espere | es/Espere = espere | de/Warten = espere | fr/Attendez = espere | it/Aspetti = espere
  en: «Wait» dispensa "for" antes de uma duração. "One moment, please" é uma versão mais suave.
  tr: O turco pede um minuto, e «bir dakika» sozinho é "espere aí". «-yin» deixa a ordem cortês.
  es: '"Esperar" é aguardar e ter esperança, como em português. Um simpático "momentito" faz a espera parecer menor.'
  de: «Bitte» se acomoda no meio. Uma duração leva a forma de objeto, daí «einen».
  fr: «Attendez» significa "espere", e não "atenda". «Un instant» promete uma espera menor que "un moment".
  it: «Un attimo», parente do nosso "átimo", é o "só um segundo" de todo dia. «Aspetti» é cortês; a um amigo se diz "aspetta".
  pt: Temos um verbo de balcão, «aguarde», ao lado de "espere". O espanhol fica aqui com "esperar".
  ja: É o que os funcionários dizem aos clientes. «少々» é um "um pouco" formal, e o sinal «々» repete o caractere anterior.
get-up-early:
  from: b000d8
  labels: eu | sempre | levantar-se | cedo
  keywords: acordar, acordo, manhã, rotina, madrugar, hábito
  glosses: get = vou | fr/lève = levanto | ja/起きる = levanto-me | de/stehe = fico-de-pé
  en: «Always» vem antes do verbo, e «early», depois. «Get up» é sair da cama; "wake up" é só acordar.
  tr: «-ar-» marca o que se faz por hábito. O mesmo verbo serve para ônibus e aviões que partem.
  es: No sentido de sair da cama, o verbo leva o pronome «me». Como nós, o espanhol tem "madrugar" para levantar bem cedo.
  de: O verbo "aufstehen", pôr-se de pé, se divide em dois, e os dois advérbios cabem entre «stehe» e «auf».
  fr: «Me lève» é "me levanto". Aqui «toujours» segue o verbo; não cabe entre «je» e «me lève».
  it: «Presto» aqui é "cedo"; em outros casos, "logo" ou "depressa". Sem «mi», «alzo» é levantar outra coisa.
  pt: 'A fala brasileira costuma tirar o pronome de «levanto». Espanhol, francês e italiano o exigem nesse sentido, como Portugal: "levanto-me".'
  ja: «起きる» serve para acordar e levantar. «早く» é o advérbio tirado de "hayai", cedo.
hurry-late:
  from: e9a077
  labels: apressar-se | suj. vazio | ser | tarde
  keywords: depressa, rápido, corre, vamos, atrasados, pressa
  glosses: "hurry = apresse | do = faça | became = ficou | en/it's = suj.-é : suj. vazio + ser | de/es = suj.-vazio | fr/il = suj.-vazio | ja/急いで = apresse-se"
  en: «Up» acrescenta urgência, e não direção. «It's late» fala da hora; "we're late" fala de nós, atrasados.
  tr: Você "faz pressa", porque "ficou tarde". «Et» é o imperativo de "etmek", fazer.
  es: «Apúrate» é latino-americano; a Espanha diz "date prisa". Com «tarde», o verbo é "ser", e não "estar".
  de: Em alemão você "se" apressa, por isso «dich» não pode faltar. A vários amigos se diz "beeilt euch".
  fr: O verbo é reflexivo, por isso precisa de «toi». «Tard» é para a hora; a pessoa atrasada está "en retard".
  it: O reflexivo «-ti» se junta ao imperativo, e a tônica continua na primeira sílaba de «sbrigati».
  pt: '«Anda logo» apressa até quem está sentado. Espanhol, alemão, francês e italiano usam um verbo reflexivo, como Portugal: "despacha-te".'
  ja: «遅い» significa "tarde" e "lento". «時間» aponta para o relógio, pois "mō osoi" sozinho costuma ser "é tarde demais".
starts-at-eight:
  from: b8984b
  labels: o | show | começar | a (preposição) | oito | horas
  keywords: concerto, espetáculo, início, horário, apresentação, noite
  glosses: the = as | at-the = às
  en: Um evento marcado pode ir no presente simples, mesmo sendo futuro. «Concert» serve para qualquer show de música, e "o'clock" é opcional.
  tr: «-de» significa "em" para horas e lugares. Dá para pôr "saat", hora, antes do número.
  es: 'As horas levam o feminino plural «las», de "las horas", sem se fundir com a preposição. Para uma hora, usa-se o singular: "a la una".'
  de: Com horas, «um» significa "às", embora em outros casos seja "em torno de". «Uhr» é a palavra para relógio.
  fr: Aqui o número vem seguido de «heures». O cartaz de um show à noite diria "20 h".
  it: «Alle» funde "a" e "le", como o nosso "às". É plural porque "ore", horas, fica subentendido.
  pt: Dizemos «show» e guardamos "concerto" para a música clássica. «Às» esconde o artigo das horas, como o "alle" italiano.
  ja: «に» vem depois da hora. «始まります» é para algo que começa; dar início a algo é "hajimemasu".
arrived-hour-ago:
  from: 16e4a5
  labels: eu | chegar | uma | hora | há
  keywords: faz uma hora, atrás, chegada, esperando, vim
  glosses: 'en:arrived = cheguei | ja:arrived = cheguei | arrived = chegada | an = uma | am = sou | one = uma | it/Sono = sou : eu + ser'
  en: «Ago» vem depois da duração, como o nosso "atrás". É «an», e não "a", porque o h de «hour» é mudo.
  tr: «Önce» é "antes" e também "atrás". Para "cheguei", o turco diz aqui simplesmente "vim".
  es: O espanhol usa o verbo «hace», como o nosso "faz", antes da duração. "Hay" não serve aqui.
  de: «Vor», em geral "antes de", significa "há" e vem primeiro. Chegar forma o passado com «bin», e não com "habe".
  fr: «Il y a» é o nosso "há" nos dois sentidos, o de existir e o de tempo. Um homem escreve "arrivé".
  it: «Fa», literalmente "faz", vem depois da duração, como "atrás". Um homem diz "arrivato".
  pt: Usamos «há», o verbo de existir, como o francês. Espanhol e italiano usam "faz", que também dizemos.
  ja: «一時間» é o intervalo de uma hora, e "ichiji" é uma hora no relógio. «前» também significa "na frente".
nine-to-five:
  from: 05e360
  labels: eu | trabalhar | de | nove | até | cinco
  keywords: expediente, horário comercial, turno, jornada, emprego
  glosses: from-the = das | to-the = às | en/work = trabalho | de/arbeite = trabalho | fr/travaille = trabalho
  en: Os números sozinhos bastam para as horas. "A nine-to-five" virou o nome de qualquer emprego comum de escritório.
  tr: «-dan» é "de". O ponto final precisa de duas partes, a terminação «-e» e a palavra «kadar».
  es: No par «de» e «a», as horas perdem o "las" habitual. O artigo volta em "desde las nueve hasta las cinco".
  de: Um período vai «von» uma hora «bis» outra. Um horário escrito diria "9 bis 17 Uhr".
  fr: 'Um só «heures» serve aos dois números, embora muitos o repitam. As 24 horas são comuns até na fala: "de neuf heures à dix-sept heures".'
  it: Cada hora mantém o artigo, que se funde em «dalle» e «alle», exatamente como em "das" e "às".
  pt: «Das» e «às» escondem o artigo das "horas" que não dizemos. O italiano faz o mesmo aqui.
  ja: «から» e «まで» vêm cada um depois da sua hora. Nove costuma ser "kyū", mas nove horas é "kuji".
birthday-in-may:
  from: 78fefe
  labels: meu | aniversário | ser | em | maio
  keywords: nasci, mês, data, festa, faço anos, nascimento
  glosses: have = tenho
  en: O mês leva «in» e maiúscula, mas a data exata leva "on", como em "on May third".
  tr: O "meu" vai na segunda metade de "nascimento dia". A terminação de "em" endurece de "-da" para «-ta» depois de s.
  es: «Cumpleaños» é, literalmente, "completa anos". Termina em s, mas aqui é singular.
  de: Em alemão se "tem aniversário", sem artigo. O mês, sim, leva um, escondido em «im».
  fr: «Anniversaire» sozinho é o de nascimento, como em português. Para o de casamento, acrescente "de mariage".
  it: Os meses costumam levar «a». Os italianos também dizem "compio gli anni a maggio", completo os anos em maio.
  pt: O nosso «aniversário» é antes de tudo o de nascimento, como em francês. Inglês, alemão, turco e japonês dizem "dia do nascimento".
  ja: Os meses são numerados, então «五月» é o "mês cinco". O aniversário simplesmente é maio, sem "em".
watch-slow:
  from: e99a64
  labels: meu | relógio | estar | atrasado
  keywords: atrasando, hora errada, adiantado, pulso, acertar
  glosses: is = está | es:behind = atrasado | de/nach = atrás
  en: O relógio atrasado é «slow», "lento", mesmo que ande na velocidade certa. "Late" é para pessoas e trens.
  tr: O relógio "fica para trás". «Saat-» é uma palavra só para relógio e hora.
  es: O relógio está «atrasado», como em português. O adiantado é "adelantado".
  de: O relógio atrasado "vai atrás", do verbo separável "nachgehen". O adiantado "geht vor", vai na frente.
  fr: Um só verbo, «retarde», diz que o relógio está atrasado. Se estiver adiantado, diga "ma montre avance".
  it: O relógio está «indietro», "atrás", ou então "avanti", adiante. «Orologio» também é o de parede.
  pt: O mesmo «atrasado» serve para o relógio, a pessoa e o ônibus. Em inglês, o relógio é "lento".
  ja: «遅れてる» é um verbo, "ficou para trás", usado também para trens atrasados. «時計» é qualquer relógio.
every-ten-minutes:
  from: 60655d
  labels: ele | passar | a cada | dez | minutos
  keywords: ônibus, frequência, intervalo, horário, de quanto em quanto
  glosses: all = todos | fr/les = as
  en: O ônibus «runs», "corre", quando está em serviço. «Every» costuma pedir singular, mas com número aceita «minutes».
  tr: A frequência é "um em dez minutos", feita com «-da bir». Em turco, «on» é o número dez.
  es: O ônibus "passa", como em português. «Cada» é invariável e aqui dispensa o nosso "a".
  de: O ônibus é «er», "ele", porque "Bus" é masculino. Intervalos levam «alle», literalmente "todos".
  fr: O francês diz "todos os dez minutos". «Toutes» é feminino porque «minutes» é.
  it: O ônibus "passa", como o nosso. «Ogni» é invariável e costuma pedir singular, mas aceita plural com um número, como aqui.
  pt: Pomos «a» antes de «cada», o que o espanhol não faz aqui. Alemão e francês dizem "todos os dez minutos".
  ja: «おきに» vem depois do intervalo. Lido "jūbun" em vez de "juppun", «十分» significa "suficiente".
not-ready:
  from: f3f3cb
  labels: eu | estar | não | pronto | ainda
  keywords: preparado, pronta, espere, terminei, mais tempo
  en: «Yet» vai para o fim e promete que a situação vai mudar. "Still not ready" soaria impaciente.
  tr: O adjetivo se nega com uma palavra à parte, «değil-», que então recebe a terminação de "eu".
  es: Com «estoy», «listo» é "pronto"; com "soy", é "esperto". Em espanhol, "pronto" é "logo". Uma mulher diz "lista".
  de: «Noch nicht» é "ainda não". «Fertig» significa "pronto" e "terminado".
  fr: «Pas encore» é "ainda não" e pode ser uma resposta inteira. Uma mulher diz "prête", pronunciando o t.
  it: «Pronto» é igual ao nosso, e é também como os italianos atendem o telefone. Uma mulher diz "pronta".
  pt: «Ainda não» abre a frase em bloco, como em espanhol. Aqui o inglês deixa o "ainda" para o fim, e francês e italiano o põem depois do verbo.
  ja: É o preparo que não está completo. «まだ» com «-てない» é o "ainda não" informal de sempre.
since-when:
  from: 0a32c6
  labels: desde | quando | você | saber | isso
  keywords: há quanto tempo, descobriu, notícia, segredo, sabia
  glosses: 'have = tem | that = isso | de/weißt = sabe | fr/sais = sabe | es/sabes = sabe : saber + você | it/sai = sabe : saber + você'
  en: Um estado que começou no passado e continua pede aqui «have» com «known», e não o presente. «Since when» soa surpreso; o neutro é "how long".
  tr: «Beri», "desde", vem depois da expressão e exige nela a terminação «-dan». "Quando" é, literalmente, "que tempo".
  es: O saber continua, por isso «sabes» fica no presente. «Lo» representa a notícia, sem o nosso "de".
  de: Aqui «seit» vai com o presente. «Wann» é o "quando" das perguntas, e não "wenn".
  fr: O francês informal faz uma afirmação e põe «depuis quand» no fim. O verbo fica no presente.
  it: «Da» com verbo no presente vai do passado até agora. «Lo», "isso", vem antes do verbo.
  pt: Nós sabemos "de" uma notícia, daí «disso». Espanhol, alemão, francês e italiano usam aqui "saber" sem preposição.
  ja: «から» é "de" e "desde". O passado «知ってた» sugere que a pessoa já sabia antes de quem pergunta descobrir.
come-before-noon:
  from: 033684
  labels: vir | antes | meio-dia
  keywords: manhã, doze, cedo, horário, almoço
  glosses: tr/gelin = venha | en/Come = venha | es/Venga = venha | de/Kommen = venha | fr/Venez = venha | it/Venga = venha | ja/来て = venha
  en: «Noon» é meio-dia em ponto e não leva artigo. "By noon" incluiria o próprio meio-dia.
  tr: «Önce» vem depois do substantivo, que leva «-den», "de". «Gelin» é o imperativo cortês e também a palavra para noiva.
  es: «Antes» pede "de", que se funde com "el" em «del». «Venga» é o imperativo cortês de "venir".
  de: O alemão diz a hora, porque "Mittag" pode se estender por todo o horário do almoço.
  fr: «Midi» funciona como uma hora e não leva artigo. «Avant» é para tempo, e "devant", para lugar.
  it: «Prima» pede «di» antes de substantivo. «Mezzogiorno», "meio dia", também é um nome do sul da Itália.
  pt: O nosso «meio-dia» leva artigo, fundido em «do», como em espanhol. Inglês, francês e italiano não usam artigo aqui.
  ja: «前» vem depois do momento a que se refere. «お昼» é meio-dia e almoço; doze em ponto é "shōgo".
talk-after-dinner:
  from: f832b5
  labels: nós | conversar | depois | o | jantar
  keywords: janta, falar, mais tarde, papo, noite, ceia
  glosses: one = a-gente | de/Lass = deixe | es/la = a
  en: O «'s» de «let's» é "us", nos. Os nomes das refeições normalmente não levam artigo.
  tr: «-alım» significa "vamos". «Yemek-» é qualquer refeição, e só se acrescenta "akşam", noite, se houver dúvida.
  es: Uma vogal transforma "hablamos" na sugestão «hablemos». «Después» pede «de», e "cena" é o jantar.
  de: «Lass uns» é "vamos", e o verbo espera até o fim. «Essen» é a próxima refeição, que por extenso seria "Abendessen".
  fr: Entre amigos se sugere com «on» e o presente, como em "a gente conversa". No Quebec e na Bélgica, «dîner» é o almoço.
  it: «Parliamo» é "falamos" e "vamos falar". «Dopo cena», depois do jantar, é expressão fixa, sem artigo.
  pt: Sugerimos com «vamos», onde espanhol e italiano usam uma forma só. E o nosso «jantar» é verbo e substantivo, como o "dîner" francês.
  ja: «後» é substantivo, então a conversa fica para "o depois do jantar". O ō longo de «話そう» é o "vamos" informal.
time-flies:
  from: ed6b16
  labels: o | tempo | passar | tão | rápido
  keywords: voa, depressa, correndo, já, passou
  glosses: de/Die = a
  en: O tempo em geral não leva artigo. «Fast» já é advérbio e dispensa "-ly".
  tr: «Ne», "que", vira exclamação antes de «çabuk», como em "que rápido". O verbo fica no fim.
  es: A exclamação abre com «qué rápido», o que manda o sujeito «el tiempo» lá para o fim.
  de: «Ver-» acrescenta a ideia de "embora" a «-geht», "vai". Até o tempo em geral leva o artigo «die».
  fr: Aqui, antes de advérbio, «si» significa "tão", e não "se". Substantivos abstratos, como «temps», costumam levar artigo.
  it: O tempo passa «in fretta», "com pressa". A versão curta é "il tempo vola", o tempo voa.
  pt: O adjetivo «rápido» serve de advérbio sem mudar, como em espanhol. E «tão» basta para exclamar, sem inverter a ordem.
  ja: «の» transforma "o tempo passa" em substantivo, e é esse passar que é rápido. A emoção fica por conta de «ね».
two-days-left:
  from: 778aca
  labels: só | dois | dias | restar
  keywords: restam, contagem regressiva, prazo, quase, falta pouco
  glosses: are = estão | left = deixados | but = senão | are-lacking = faltam | de/Es = suj.-vazio | fr/Il = suj.-vazio
  en: «Left» vem do verbo "leave", deixar, e significa "restante". Nada tem a ver com a esquerda.
  tr: O que resta "ficou", no passado. «Gün» não leva plural depois de número.
  es: «Quedan», "restam", vai no plural porque o sujeito são os dias, embora venham depois.
  de: «Es» só ocupa a primeira posição, e «bleiben» concorda com «Tage». «Nur noch» diz que antes havia mais.
  fr: «Ne» e «que» juntos significam "só", sem sentido negativo. «Reste» fica no singular depois do «il» vazio.
  it: Como em português, na contagem regressiva os dias "faltam", como se fossem necessários para completar o prazo.
  pt: Para nós e para o italiano, os dias "faltam"; aqui, em inglês, espanhol, alemão e francês, eles "restam". E, destas oito frases, só na nossa o número, «dois», concorda em gênero com «dias».
  ja: «しか» pede negação, então é "não há senão mais dois dias". «二日» tem a leitura irregular "futsuka".
tomorrow-holiday:
  from: 2d779d
  labels: amanhã | ser | um | feriado
  keywords: folga, feriadão, nacional, fechado, data comemorativa
  en: Nos EUA, «a holiday» é um feriado. Na Grã-Bretanha, também pode ser férias.
  tr: «Tatil» é qualquer folga, inclusive férias. «Resmî», "oficial", faz dela um feriado.
  es: «Feriado» é igual ao nosso e dispensa artigo. Espanha e Colômbia dizem "festivo".
  de: «Feiertag» é o "dia de festejar", quando quase todas as lojas fecham. As suas férias são "Urlaub".
  fr: «Férié» é um adjetivo só para feriados. A fala nomeia o dia e depois o retoma com «c'est».
  it: Sem artigo, «è festa» significa que é feriado. "Una festa" sugeriria uma festa mesmo.
  pt: «Feriado» vem sem o artigo do inglês, do alemão e do francês. E o separamos das "férias"; em turco, "tatil" serve para os dois.
  ja: «祝日» é o feriado nacional. O caractere «日», "dia", aparece duas vezes aqui, cada vez com uma leitura.
train-on-time:
  from: 63dd84
  labels: o | trem | chegar | no horário
  keywords: pontual, na hora, atraso, comboio, estação, pontualidade
  glosses: fr:arrived = chegado | it:arrived = chegado | at = a | the = a
  en: «On time» é no horário previsto. "In time" é a tempo de fazer outra coisa.
  tr: «Zamanında» é "na sua hora", formado de «zaman-» (tempo), «-ın-» (sua) e «-da» (em).
  es: «A tiempo» serve para "no horário" e "a tempo". O «-ó» tônico marca o passado; "llego" seria "chego".
  de: «Pünktlich» vem de "Punkt", ponto, como "pontual". Fica entre as duas metades de "ankommen", chegar.
  fr: No horário é «à l'heure», "na hora". "À temps" é a tempo.
  it: «Orario» é o horário, como em português, mas sem artigo. O trem atrasado está "in ritardo".
  pt: Separamos «no horário» de "a tempo", enquanto o espanhol "a tiempo" serve para os dois. Em Portugal, o "comboio" chega "a horas".
  ja: «-通り» depois de substantivo significa "conforme", aqui conforme a hora marcada. «電車» é, literalmente, "veículo elétrico".
slept-all-day:
  from: 97d351
  labels: eu | dormir | todo | o | dia
  keywords: cansado, sono, cama, inteiro, cochilo, fuso horário
  glosses: en:slept = dormi | de:have = tenho | fr:have = tenho | fr/la = a
  en: «All day» dispensa artigo e preposição. É um dia inteiro, ao contrário de "every day", todo dia.
  tr: «Bütün gün» não leva terminação para indicar duração. Com "her" no lugar de «bütün», seria "todo dia".
  es: O artigo vem depois de «todo», e o espanhol não usa aqui a nossa ordem "o dia todo". No plural, "todos los días" é todo dia.
  de: «Den ganzen Tag» está no caso de objeto, que indica duração sem preposição nenhuma.
  fr: «Journée» é o dia visto como duração, e "jour" é o dia que se conta.
  it: «Tutto» fica antes do artigo. «Ho dormito» é o passado do dia a dia, tenha sido hoje ou há anos.
  pt: 'Podemos pôr "todo" depois do substantivo: «o dia todo». E, sem o artigo, "todo dia" muda de sentido.'
  ja: «-中», lido "jū", significa "ao longo de todo". «寝てた» também pode ser só "fiquei deitado".
next-week-better:
  from: e2e6c2
  labels: a | próxima | semana | ser | melhor
  keywords: próxima semana, remarcar, adiar, mais tarde, prefiro
  glosses: coming = vindoura | coming-week = vindoura-semana
  en: «Next week» conta a partir de agora e não leva artigo. "The next week" é a semana seguinte a outro momento.
  tr: «Gelecek» é, literalmente, "que virá". "Melhor" é um regular "mais bom", e «olur» suaviza a frase em sugestão.
  es: «Próxima» precisa do artigo aqui. "La semana que viene" é igualmente comum.
  de: Em alemão uma data "serve", como uma roupa. «Nächste» também é "a mais perto", pois é o superlativo de "nah".
  fr: «Prochaine» vem depois de «semaine». Uma situação é «mieux»; uma coisa melhor é "meilleur".
  it: O veredito «è meglio» vem primeiro, e a data que você propõe fica no lugar de destaque, o fim.
  pt: A nossa semana é a "que vem", como em turco e japonês. E a fala tira o artigo, que espanhol, francês e italiano usam aqui.
  ja: Os adjetivos não têm comparativo. «のほうが» escolhe um lado, e a frase diz que esse lado é bom.
come-anytime:
  from: feb6b8
  labels: vir | quando | você | querer
  keywords: qualquer hora, visita, convite, apareça, à vontade
  glosses: you-may-want = queiras | you-want = queres | tr/gel = venha | en/Come = venha | es/Ven = venha | de/Komm = venha | fr/Viens = venha | it/Vieni = venha | ja/来て = venha | en/want = quer | de/willst = quer | fr/veux = quer
  en: «-ever» abre o "quando" para qualquer momento. «Want» fica no presente, embora a visita seja futura.
  tr: Literalmente, "no seu tempo desejado, venha". «-diğin» transforma "você quer" em uma descrição de «zaman».
  es: O presente do subjuntivo, «quieras», deixa o momento em aberto depois de «cuando», como o nosso "quiser".
  de: «Wann» deixa o momento em aberto. A uma vogal de distância, "wenn du willst" significa "se você quiser".
  fr: 'Depois de «quand» basta o presente. O francês formal pode usar o futuro: "quand tu voudras".'
  it: '«Quando vuoi», no presente, também é uma resposta por si só: "quando quiser".'
  pt: Depois de «quando», «quiser» é futuro do subjuntivo. O espanhol usa o presente do subjuntivo, e inglês, alemão, francês e italiano, o indicativo.
  ja: Você convida a pessoa a vir na "hora querida". «ね» suaviza o pedido em convite.
set-alarm:
  from: 0e263b
  labels: você | programar | o | despertador
  keywords: alarme, acordar, relógio, manhã, perder a hora
  glosses: de:have = tem | fr:have = tem | fr:put = posto | it:put = posto | de/gestellt = programado | ja/かけた = programou | es/la = a | it/la = a
  en: «Did» carrega o passado. «Set» não o mostraria de qualquer jeito, pois seu passado também é «set».
  tr: '"Kurmak" também é dar corda no relógio. No passado, o "você" fica no verbo, e «mu» vem sem terminação.'
  es: O alarme se "põe", e "alarma" é feminino. «Pusiste» é o passado irregular de "poner".
  de: «Wecker» é o "acordador", mesmo no celular. Em alemão, "Alarm" avisa de perigo.
  fr: «Réveil» é o despertar e também o relógio que o causa. «Mis» vem de "mettre", pôr.
  it: «Sveglia» é o despertador, de "svegliare", acordar. "Allarme" é contra ladrão ou incêndio.
  pt: O nosso «despertador» leva o nome do que faz, como em alemão, francês e italiano. Inglês, espanhol e turco dizem aqui "alarme".
  ja: «目覚まし» é o "despertador de olhos", forma curta de "mezamashi-dokei". A fala informal omite a partícula de objeto.
first-time:
  from: 3a051b
  labels: isso | ser | a | minha | primeira | vez
  keywords: novato, nunca, iniciante, estreia, visita
  glosses: my = minha | me = mim | it-is = isso-é | this = esta | time-my = vez-minha | de/das = o
  en: «Time» aqui é "vez". O inglês usa a mesma palavra para tempo, hora e vez.
  tr: «Benim» e a terminação «-im» dizem ambos "minha". «Sefer-» é vez e também uma viagem de linha.
  es: «Vez» é igual à nossa e é feminina, daí «primera». Não há artigo antes do possessivo.
  de: Uma vez é «Mal», e não "Zeit". A mesma palavra está em "einmal", uma vez.
  fr: O francês costuma dizer "a" primeira vez, sem possessivo. «Fois» tem s até no singular.
  it: 'Aqui «volta» é "vez", e não retorno. Também abre os contos de fadas: "c''era una volta".'
  pt: Separamos «vez» de "tempo", que o inglês junta em "time". E, sem «primeira», "minha vez" é o lugar na fila.
  ja: «初めて» sozinho significa "pela primeira vez", sem palavra para "vez". É parente do cumprimento "hajimemashite".
almost-midnight:
  from: 52d0fe
  labels: suj. vazio | ser | quase | meia-noite
  keywords: tarde, doze, madrugada, hora de dormir, perto
  glosses: "en/It's = suj.-é : suj. vazio + ser | de/Es = suj.-vazio | fr/Il = suj.-vazio"
  en: «Midnight» é meia-noite em ponto. "The middle of the night" é mais vago e costuma ser a madrugada.
  tr: Meia-noite é "a metade da noite". «Neredeyse» vem de "nerede", onde, mas significa "quase".
  es: «Medianoche» leva o singular «es», ao contrário de "son las doce". «Ya» acrescenta que a hora pegou quem fala de surpresa.
  de: Em alemão, «fast» significa "quase", ao contrário do inglês "fast", rápido.
  fr: A hora pede «il est», e não "c'est". «Minuit» substitui o número e a palavra "heures".
  it: A maioria das horas leva o plural "sono", mas «mezzanotte» é singular, como em português. «Quasi» é "quase".
  pt: Começamos direto pelo verbo, sem o sujeito vazio do inglês, do alemão e do francês. «Meia» concorda com «noite», como em espanhol e italiano.
  ja: O japonês diz que logo são doze da noite. "Mayonaka" é a calada da noite, e não uma hora do relógio.
until-when:
  from: 8988e2
  labels: até | quando | você | ficar
  keywords: quanto tempo, partida, estadia, vai embora, visita
  glosses: how = quão | de/bleiben = fica | fr/restez = fica
  en: O inglês pergunta pela duração da estadia, mesmo quando espera uma data. "Until when" se entende, mas soa duro.
  tr: «Kadar» significa "até" quando a palavra anterior termina em «-a». «Ne zaman-» é "que tempo".
  es: Ficar em um lugar é o reflexivo "quedarse". Sem «se», «queda» significa "sobra" ou "localiza-se".
  de: «Bis wann» conta como uma unidade, por isso o verbo continua em segundo lugar. O presente serve para planos.
  fr: «Restez» significa "fica". «Jusqu'à» é "jusque" unido a "à", e os dois agem como uma palavra só.
  it: O visitante "para" em um lugar, com o reflexivo «si ferma». "Até" são duas palavras, «fino a».
  pt: «Até» é uma palavra só, onde francês e italiano usam duas. E «fica» dispensa o "se" do espanhol e do italiano.
  ja: «いらっしゃいます» é o verbo respeitoso para estar em um lugar. Não se usa para falar de si mesmo, por isso aqui dispensa o "você".
when-museum-opens:
  from: 6878de
  labels: quando | o | museu | abrir
  keywords: horário, funcionamento, que horas, galeria, abertura, visita
  en: «Does» faz a pergunta e fica com o s, por isso «open» vem sem nada. "When is it open?" pede o horário completo.
  tr: «Kaçta», literalmente "às quantas", pergunta a hora. «-ıl-» mostra que o museu se abre, em vez de abrir algo.
  es: O verbo vem logo depois de «cuándo», então o museu fica no fim. Para a hora exata, pergunte "¿a qué hora abre?".
  de: O verbo fica em segundo lugar, logo depois de «wann». Na fala também se ouve "wann macht das Museum auf?".
  fr: Depois de «quand», um sujeito substantivo pode seguir o verbo. «Musée» é masculino, apesar de terminar em «-ée».
  it: O sujeito vai para o fim, deixando «quando» junto do verbo. Para a hora exata, pergunte "a che ora apre?".
  pt: No Brasil, o sujeito pode ficar antes do verbo mesmo depois de «quando». Espanhol, alemão, francês e italiano põem aqui o sujeito no fim.
  ja: «何時に» pergunta a hora e fica onde virá a resposta. O museu de arte tem palavra própria, "bijutsukan".
wait-until-back:
  from: ee79b6
  labels: esperar | até | eu | voltar
  keywords: aguarde, retornar, fique aqui, já volto, espere
  glosses: come = venho | tr/bekle = espere | en/Wait = espere | es/Espera = espere | de/Warte = espere | fr/Attends = espere | it/Aspetta = espere | fr/revienne = volte | it/torno = volto
  en: Depois de «until» o verbo fica no presente, embora a volta seja futura. A fala muitas vezes encurta «until» para "till".
  tr: A oração de "até" vem primeiro e termina em «-ene kadar». Essa forma não marca pessoa, por isso «ben» diz quem volta.
  es: «Hasta» pede «que» e o subjuntivo «vuelva», pois o espanhol não usa aqui o nosso infinitivo. Acrescente "yo" se houver dúvida sobre quem volta.
  de: «Bis» manda o verbo para o fim da oração, onde «zurück-» e «-komme» ficam unidos. A vírgula é obrigatória.
  fr: Depois de «attends», um simples «que» faz o papel de "até" e pede o subjuntivo. O completo "jusqu'à ce que" é mais pesado.
  it: Este «non» não nega nada. «Finché» também pode ser "enquanto", e «non» deixa claro que é "até".
  pt: Depois de «até», o infinitivo «voltar» tem sujeito próprio, «eu». Inglês, espanhol, alemão, francês e italiano usam aqui um verbo conjugado.
  ja: «まで» segue o verbo da sua oração, que vem inteira antes do pedido. «待ってて» pede que a pessoa continue esperando.
come-if-time:
  from: ade5cf
  labels: eu (vir) | vir | se | eu (ter) | ter | tempo
  keywords: talvez, convite, depende, se der, ocupado
  glosses: will-come = virei | de/komme = venho | en/have = tenho | de/habe = tenho | fr/ai = tenho | ja/行く = vou
  en: Só a oração principal leva "will"; depois de «if», o presente «have» vale pelo futuro. Ir até quem ouve, em inglês, é "vir".
  tr: '"Se" é a terminação «-sa», e sua oração vem primeiro. Literalmente, "se meu tempo houver, virei".'
  es: «Si» pede aqui o presente, onde dizemos "tiver". Como em português, mover-se até quem ouve é ir, daí «iré».
  de: «Wenn» manda «habe» para o fim da oração. Também pode significar "quando", enquanto "falls" é só "se".
  fr: '«Viendrai», "virei", é futuro, mas a condição com «si» fica no presente: «j''ai», e não "j''aurai".'
  it: 'A fala usa o presente dos dois lados de «se». O italiano também admite o futuro nos dois: "verrò se avrò tempo".'
  pt: Aqui «se» pede o futuro do subjuntivo, «tiver», ausente das outras sete frases. E dizemos «vou», onde inglês, alemão, francês e italiano usam o verbo "vir".
  ja: '"Se" é a terminação «-たら», e sua oração vem primeiro. Mover-se até quem ouve é «行く», "ir", como em português.'
