your-name:
  from: 28f7d9
  labels: qual | ser | seu | nome
  keywords: como se chama, apresentar, apresentação, conhecer, quem
  glosses: what-is = qual-é | de/heißen = chama-se | fr/appelez = chama | tr/ne = o-que | ja/何 = o-que
  en: Como nós, o inglês pergunta pelo substantivo, «name». Mas usa "what", o que, onde dizemos "qual".
  tr: A terminação «-ınız» é um "seu" cortês. Não é preciso palavra para "é".
  es: O espanhol pergunta como você se chama. A uma criança ou a alguém da sua idade, diga "¿cómo te llamas?".
  de: «Heißen» é "chamar-se" em um verbo só, sem pronome. O cortês «Sie» sempre leva maiúscula.
  fr: O primeiro «vous» é o nosso "se". O segundo é o sujeito, posto depois do verbo para perguntar.
  it: O tratamento cortês usa a terceira pessoa, então a frase também pode ser "como ele ou ela se chama?".
  pt: Perguntamos «qual», onde inglês, turco e japonês perguntam "o que". E podemos pôr artigo antes de «seu».
  ja: O respeitoso «お-» mostra que o nome não é o de quem fala, por isso se omite "seu". «か» marca a pergunta.
speak-english:
  from: ca6df7
  labels: você | falar | inglês
  keywords: idioma, língua, entende, comunicar, falar
  glosses: do = aux. | de/Sprechen = fala | fr/Parlez = fala
  en: «Do» não significa nada aqui. Fica na frente só para transformar a afirmação em pergunta.
  tr: O turco costuma perguntar se você sabe a língua. «Musunuz» junta a marca de pergunta a um "você" cortês.
  es: A terminação «-a» é a do tratamento cortês, por isso "usted" pode ficar de fora. Entre amigos seria "hablas".
  de: Para perguntar, basta levar o verbo para o início. «Englisch» é substantivo, por isso tem maiúscula.
  fr: Verbo e sujeito trocam de lugar e ganham um hífen. Na fala descontraída se ouve "vous parlez anglais ?".
  it: «Parla» é a forma para desconhecidos; a um amigo se diz "parli". Só a voz mostra que é pergunta.
  pt: «Você» leva o verbo na terceira pessoa, como os tratamentos corteses do espanhol e do italiano, mas no Brasil serve também para amigos.
  ja: «話せます» é a forma de "poder" do verbo, então você pergunta pela capacidade. A terminação «-語» marca o nome de uma língua.
where-from:
  from: a3f391
  labels: onde | ser | você | de
  keywords: país, nacionalidade, origem, cidade natal, terra
  glosses: are = é | come = vem
  en: «Where» vai para o início e deixa a preposição «from» sozinha no fim.
  tr: 'Uma palavra pergunta tudo: «nere-» (onde), «-li-» (de) e «-siniz» (você é). Uma resposta seria "İzmirliyim", sou de Izmir.'
  es: A preposição fica antes de «dónde», como em português. A origem pede «es», e «usted» vem depois do verbo.
  de: O alemão pergunta de onde você vem. «-her» acrescenta a «wo-», "onde", o movimento em direção a quem fala.
  fr: O francês usa "vir", e "de" se reduz a «d'» antes de «où». A resposta começa com "je viens de".
  it: 'Como em português, a pessoa é "de" um lugar, e a resposta costuma citar a cidade: "sono di Roma". «Lei» é o tratamento cortês.'
  pt: «De onde» abre a pergunta em dupla, enquanto o inglês larga a preposição no fim. E o sujeito continua antes do verbo.
  ja: Você pergunta onde é a origem da pessoa. «どちら», literalmente "que lado", é um "doko" (onde) mais cortês.
three-years:
  from: 58741e
  labels: eu | morar | aqui | há | três | anos
  keywords: quanto tempo, desde, faz, residente, viver, imigrante
  glosses: been = estado | de/wohne = moro | fr/habite = moro
  en: Aqui o inglês usa três formas verbais para o que começou no passado e continua. O presente simples, como o nosso "moro", não serve aqui.
  tr: «-dır» equivale ao nosso "há", e o verbo fica no presente. Depois de número, o substantivo fica no singular.
  es: Quem fala ainda mora no lugar, por isso o verbo está no presente. «Desde hace», "desde faz", é o nosso "há".
  de: O alemão usa o presente com «seit», "desde". O tempo costuma vir antes do lugar.
  fr: O presente com «depuis» diz que ainda é verdade; a palavra é "desde", e não "depois". Um passado com "pendant" indicaria um período encerrado.
  it: O presente com «da» diz que a situação continua, como o nosso presente com "há".
  pt: Medimos o tempo com um verbo, «há». Inglês, alemão, francês e italiano usam uma preposição.
  ja: «三年間» reúne o número, "ano" e "período" em uma palavra. «-でいます» indica um estado que continua.
dont-understand:
  from: 3e715a
  labels: eu | não | entender
  keywords: compreendo, entendo, percebi, confuso, como assim
  glosses: de/verstehe = entendo | fr/comprends = entendo
  en: «Understand» nomeia um estado, por isso fica no presente simples, mesmo onde diríamos "não entendi".
  tr: O "não" é «-mı-», no meio da palavra. Se você perdeu só uma frase, use o passado, "anlamadım".
  es: O verbo é "entender", como o nosso. O e do meio vira «-ie-» sempre que é tônico.
  de: «Nicht» vem depois do verbo. Para apontar algo específico, diga "das verstehe ich nicht".
  fr: A negação tem duas metades, «ne» e «pas», uma de cada lado do verbo. O ds final de «comprends» é mudo.
  it: '"Capire" ganha «-isc-» antes da terminação de "eu". Para algo que acabou de ser dito, use "non ho capito".'
  pt: Usamos o passado, «entendi», para o que acabou de ser dito. As outras sete frases ficam no presente.
  ja: «分かりません» vale por "não entendo" e "não sei". A negação vem por último, em «-ません».
speak-slower:
  from: b278cc
  labels: falar | mais | devagar | por favor
  keywords: lento, lentamente, rápido demais, entender, com calma
  glosses: tr/konuşun = fale | en/Speak = fale | es/Hable = fale | de/Sprechen = fale | fr/Parlez = fale | it/Parli = fale | ja/話して = fale
  en: Advérbios em «-ly», o nosso "-mente", se comparam com «more». Na fala informal também se ouve "speak slower".
  tr: «Yavaş» é "lento" e "devagar". A ordem vem por último, e «-un» a deixa cortês.
  es: O imperativo cortês troca o a de "habla" pelo e de «hable». Em partes da América Latina, «despacio» também é "baixinho".
  de: O alemão compara com a terminação «-er», por mais longa que seja a palavra. O imperativo cortês mantém «Sie».
  fr: «-ment» faz de "lente", lenta, um advérbio, como o nosso "-mente". "Moins vite", menos depressa, é igualmente comum.
  it: «Parli» é o imperativo cortês; a um amigo se diz "parla". Também se diz "più piano", que pode ser ainda "mais baixo".
  pt: Temos um advérbio próprio, «devagar». Inglês, francês e italiano o tiram do adjetivo, como o nosso livresco "lentamente".
  ja: «ください» não é um "por favor" solto. Vem depois da forma «-て» do verbo e significa "dê-me" a ação.
what-word-means:
  from: c61253
  labels: o que | esta | palavra | significar
  keywords: significado, sentido, quer dizer, traduzir, vocabulário, definição
  en: O auxiliar «does» fica com o s que "means" teria, e o verbo principal vem sem nada.
  tr: «Demek» é o infinitivo "dizer". Ponha qualquer palavra antes de «ne demek» para perguntar o sentido dela.
  es: Depois de «qué» vem o verbo, o que empurra o sujeito «esta palabra» para o fim.
  de: «Bedeutet» é o que uma palavra quer dizer. O que uma pessoa quer dizer pede outro verbo, "meinen".
  fr: Como em português, a palavra "quer dizer" algo. Os dois verbos, «veut dire», valem juntos por "significa".
  it: «Cosa», literalmente "coisa", é o "o que" de todo dia. "Vuol dire", quer dizer, pode substituir «significa».
  pt: Depois de «o que», deixamos o sujeito antes do verbo. Espanhol, alemão, francês e italiano põem aqui o sujeito no fim.
  ja: O japonês usa o substantivo «意味», sentido, e pergunta que tipo de sentido a palavra é.
can-repeat:
  from: 15487d
  labels: poder | você | repetir | isso
  keywords: de novo, outra vez, como, não ouvi, novamente
  glosses: en/Can = pode | de/Können = pode | fr/Pouvez = pode
  en: «That» retoma o que acabou de ser dito; aqui o inglês diz o objeto que nós omitimos. Parece pergunta sobre capacidade, mas é um pedido.
  tr: «Tekrar» vira verbo com a ajuda de "etmek", fazer. Esse auxiliar recebe «-ebil-», "poder".
  es: 'O objeto «-lo» se escreve junto com o infinitivo. Também pode vir na frente: "¿lo puede repetir?".'
  de: «Können» manda o verbo principal para o fim. «Wiederholen» é formado de «wieder-» (de novo) e «-holen» (buscar).
  fr: «Répéter» dispensa objeto quando está claro o que não se ouviu. Um simples "pardon ?" faz o mesmo serviço.
  it: Bastam duas palavras. «Può» já contém o tratamento cortês; a um amigo se diz "puoi".
  pt: Omitimos o objeto óbvio, que inglês, espanhol e alemão dizem. Muitas vezes até «você» cai, e sobra «pode repetir».
  ja: Repetir é "dizer mais uma vez". «もらえます» pergunta se quem fala pode receber isso como um favor.
learning-spanish:
  from: ca4a93
  labels: eu | aprender | espanhol
  keywords: estudar, idioma, iniciante, castelhano, aulas, praticar
  glosses: "en/I'm = eu-estou : eu + estar | es/Estoy = eu-estou : estar + eu | it/Sto = eu-estou : estar + eu | pt/Estou = Estou : estar + eu | de/lerne = aprendo | fr/apprends = aprendo"
  en: «I'm learning» abrange um projeto destes meses, como "estou aprendendo". Nomes de línguas levam maiúscula.
  tr: 'A terminação «-ca» transforma um povo na sua língua: "İspanyol", espanhol, dá «İspanyolca».'
  es: «-iendo» corresponde ao nosso "-endo". Em vários países a língua também se chama "castellano".
  de: O presente simples vale por "estou aprendendo". "Ich studiere Spanisch" faria disso o seu curso na universidade.
  fr: A língua que se aprende leva artigo, aqui «l'». O nome se escreve com minúscula, como em português.
  it: A língua leva artigo, e antes de s mais consoante ele é «lo», e não "il".
  pt: O Brasil marca a ação em curso com «-ndo», como espanhol e italiano. Portugal diz "estou a aprender", e o francês, só "aprendo".
  ja: «スペイン語» é "Espanha" mais "língua". O verbo é o substantivo «勉強», estudo, seguido de "estou fazendo".
how-old:
  from: f9ccda
  labels: quão | velho | ser | você
  keywords: idade, aniversário, novo, velho, nasceu
  glosses: are = é | fr:have = tem
  en: 'Em inglês não se têm anos: pergunta-se quão velho se é. «Old» só nomeia a escala, e serve até para uma criança.'
  tr: Você está "em" uma idade. Para responder, ponha um número no lugar de «kaç» e troque «-sın» por "-yım".
  es: 'Como em português, os anos se têm. A resposta usa o mesmo verbo: "tengo veinte años".'
  de: Em alemão a idade é algo que se é, e não que se tem. A resposta é "ich bin zwanzig", sou vinte.
  fr: 'Você tem uma idade, e o francês informal pergunta por ela no fim. A resposta exige "ans": "j''ai vingt ans".'
  it: O italiano pergunta quantos anos você tem, como nós. Segure bem o n duplo de «anni».
  pt: Para nós a idade é algo que se «tem», como em espanhol, francês e italiano. Em inglês e alemão, é algo que se "é".
  ja: «-歳» é o contador de anos de idade, e «何-» ocupa o lugar do número. Uma versão cortês é "oikutsu desu ka".
born-in-canada:
  from: ab5841
  labels: eu | nascer | em | Canadá
  keywords: naturalidade, nascimento, canadense, nacionalidade, origem
  glosses: 'was = fui | am = sou | fr:born = nascida | it:born = nascida | was-born = nasci | it/Sono = sou : eu + ser'
  en: «Was born» é uma passiva, "fui parido", do verbo "bear". O inglês não tem um verbo simples como "nascer".
  tr: O apóstrofo separa o nome da terminação, aqui «-da», "em". Como em português, o mesmo verbo serve para o sol que nasce.
  es: '"Nacer" é um verbo comum, como o nosso, mas sem o s. «Canadá» aqui dispensa o artigo.'
  de: O alemão diz "sou nascido", com «bin» e «geboren» em volta do lugar. "Wurde geboren" também é comum, e é o usual com uma data.
  fr: «Canada» é masculino e leva «au»; países femininos levam "en". Um homem escreve "né".
  it: Este passado se forma com "ser", por isso «nata» concorda com quem fala. Um homem diz "nato".
  pt: Pomos artigo na maioria dos países, daí «no». Inglês, espanhol, alemão e italiano dizem aqui só "em Canadá".
  ja: «で» vem depois do lugar onde algo acontece. Nomes estrangeiros, como «カナダ», se escrevem em katakana.
where-you-live:
  from: 24f017
  labels: onde | você | morar
  keywords: casa, endereço, bairro, vive, cidade, residência
  glosses: do = aux. | de/wohnst = mora | fr/habites = mora
  en: «Live» serve tanto para morar quanto para viver. «Do» só monta a pergunta.
  tr: O verbo do dia a dia para morar é "oturmak", que também significa "sentar-se".
  es: Morar é "vivir". «Dónde» leva acento porque pergunta, e na Argentina o verbo fica "vivís".
  de: «Wohnst» fala do endereço, como "morar". "Leben" é viver em sentido amplo.
  fr: O francês informal deixa «où» no fim, como em "você mora onde?". Sem acento, "ou" é igual ao nosso "ou".
  it: «Abiti» tem a tônica na primeira sílaba. É parente de "habitar", mas é palavra de todo dia.
  pt: Separamos «mora» de "vive", como alemão, francês e italiano. Inglês e espanhol costumam usar o mesmo verbo para os dois.
  ja: «住んでる» é a forma curta, falada, de "sunde iru". O «の» final faz uma pergunta amigável.
like-reading:
  from: ccb5ba
  labels: eu | gostar | ler
  keywords: livros, leitura, passatempo, hobby, tempo livre
  glosses: reading = ler | en/like = gosto | fr/aime = gosto | de/lese = leio
  en: «-ing» faz do verbo o nome de uma atividade, onde usamos o infinitivo. "I like to read" é quase o mesmo.
  tr: «-ma-» faz de "ler" um substantivo, e «-yı» o marca como objeto. Um só verbo serve para gostar e amar.
  es: O sujeito é ler, como em "ler me agrada". Por isso o verbo é «gusta», e não "gusto".
  de: Não é preciso o verbo gostar. Acrescente «gern», "com gosto", ao que você gosta de fazer.
  fr: Antes de uma atividade, «aime» é só "gosto", sem "de". Com uma pessoa, costuma ser "amo".
  it: Literalmente, "ler me agrada". Com um infinitivo como «leggere», «piace» fica no singular.
  pt: Quem diz «gosto» é o sujeito, ao contrário do espanhol e do italiano. E, destas oito frases, só a nossa põe «de» antes da atividade.
  ja: Não há verbo. «好き» é um adjetivo, "querido", e o substantivo «読書» é a leitura de livros.
play-guitar:
  from: 6b7caf
  labels: eu | tocar | o | violão
  keywords: música, instrumento, guitarra, músico, banda, viola
  glosses: en/play = toco | de/spiele = toco | fr/joue = toco | ja/弾く = toco | es/la = a | fr/la = a | it/la = a
  en: «The» não aponta um violão específico. «Play» é tocar e jogar, mas, depois dele, o nome de um esporte vem sem artigo.
  tr: '"Çalmak" é tocar um instrumento, tocar a campainha e também roubar. Jogos pedem "oynamak".'
  es: «Toco» é igual ao nosso, mas o instrumento leva artigo. «Guitarra» é o violão comum, e não só a elétrica.
  de: Aqui o instrumento não leva artigo. «Spiele» serve para tocar, jogar e atuar.
  fr: 'O mesmo verbo toca e joga: com «de» para instrumento e com "à" para jogo ou esporte.'
  it: Você faz o instrumento soar. «Suono» também é o substantivo "som", e jogos pedem "giocare".
  pt: Chamamos o instrumento de «violão»; as outras sete frases usam parentes de "guitarra". E «toco» se distingue de "jogo", que inglês e francês juntam.
  ja: O verbo depende do instrumento. «弾く» é para cordas e teclas; flautas se sopram, e tambores se batem.
weekend-how:
  from: 927833
  labels: como | foi | seu | semana | fim
  keywords: sábado, domingo, final de semana, folga, novidades
  glosses: was = foi
  en: «How was» pede uma opinião, e não um relatório. "Good, thanks" é uma resposta completa.
  tr: O "foi" é só uma terminação, «-dı», que se prende direto ao interrogativo «nasıl-».
  es: O espanhol pergunta como "esteve", e entre amigos o fim de semana é o "finde". A Espanha prefere começar com "qué tal".
  de: «War» significa "foi" ou "era". O composto une "Woche", semana, e "Ende", fim, com um n de ligação.
  fr: O francês informal pergunta "foi como" e nomeia o sujeito depois. «Week-end» vem do inglês.
  it: O italiano pergunta como o fim de semana "foi", com o verbo ir, e é óbvio de quem é o fim de semana. O termo nativo é "fine settimana".
  pt: «Foi» é passado de "ser" e de "ir". Assim, dizemos de uma vez o que o inglês pergunta com um verbo e o italiano, com o outro.
  ja: «週末» se escreve com os caracteres de "semana" e "fim". «だった» é a forma informal de "deshita", foi.
have-cat:
  from: ac6e08
  labels: eu | ter | um | gato
  keywords: bicho, animal de estimação, gatinho, gata, pet
  glosses: it/Ho = tenho | en/have = tenho | de/habe = tenho | fr/ai = tenho | de/eine = uma
  en: Aqui «cat», contável e no singular, precisa de «a». Os britânicos dizem muito "I've got a cat".
  tr: O turco não tem um verbo "ter" de uso diário. Diz-se "meu gato existe", com «-m» para "meu".
  es: 'Quase igual ao português: «un gato» é o macho ou o gato em geral. Se for fêmea, diga "una gata".'
  de: A palavra geral, «Katze», é feminina. O macho é "Kater", que também significa ressaca.
  fr: O t de «chat» é mudo. Acrescente "dans la gorge", na garganta, e a frase passa a ser "estou rouco".
  it: O h de «ho» é mudo. Na escrita, ele distingue "tenho" de "o", que significa "ou".
  pt: «Um» é artigo e número ao mesmo tempo, enquanto o inglês tem duas palavras. E «gato» é masculino, ao contrário do alemão "Katze".
  ja: Para ter um bicho, o usual é um verbo próprio, "kau", criar. «猫» não mostra se é um gato ou vários.
your-number:
  from: 8d587a
  labels: dar | me | seu | número
  keywords: telefone, celular, contato, WhatsApp, telemóvel, ligar
  glosses: tr/ver = dê | en/Give = dê | de/Gib = dê | fr/Donne = dê | ja/教えて = conte
  en: «Me» dispensa "to" quando vem logo depois do verbo. «Number» sozinho já se entende como telefone.
  tr: «Numaranı» empilha «-n-» (seu) e a terminação de objeto «-ı». O radical puro «ver» é o imperativo informal.
  es: «-me» se escreve junto com o imperativo. «Tu» sem acento é "teu"; "tú" com acento é o pronome.
  de: '"Geben" muda de vogal no imperativo «gib». «Nummer» é o número que identifica; "Zahl" é o que conta.'
  fr: Aqui, depois do imperativo, "me" vira «moi» e se prende por hífen. Uma quantidade seria "nombre", e não «numéro».
  it: O imperativo curto "da'" dobra o m de «-mi». O possessivo vem com artigo, «il tuo».
  pt: Pedimos que nos "passem" o número, onde inglês, espanhol, alemão, francês, italiano e turco usam aqui "dar". E abrimos com «me», enquanto Portugal diz "dá-me".
  ja: 'Aqui o número não se "dá": conta-se. «教えて» vem do verbo que também significa "ensinar".'
know-each-other:
  from: 0a5d15
  labels: vocês | conhecer | um ao outro
  keywords: apresentar, conhecidos, apresentação, amigos, já se viram
  glosses: do = aux. | Q-you = Q-vocês | are = são | es/conocen = conhecem | de/Kennen = conhecem | fr/connaissez = conhecem
  en: «You» é igual no singular e no plural, por isso só «each other» mostra que você pergunta a duas ou mais pessoas.
  tr: Uma única letra, «-ş-», significa "um ao outro". Ela transforma "tanımak", conhecer, em "tanışmak", conhecer-se.
  es: Com verbo no plural, «se» pode ser "um ao outro", como em português. Amigos na Espanha perguntariam "¿os conocéis?".
  de: «Sich» é o nosso "se", reflexivo ou recíproco. Pessoas pedem «kennen», conhecer, e fatos, "wissen", saber.
  fr: A palavra repetida não é erro. O primeiro «vous» é o sujeito, e o segundo significa "um ao outro".
  it: «Vi» significa "um ao outro", e «-ete» é "vocês". A mesma forma serve para amigos e desconhecidos.
  pt: Um simples «se» diz "um ao outro", para o que o inglês precisa de duas palavras. E «vocês» marca o plural, que o "you" inglês não mostra.
  ja: Você pergunta se "os dois" são conhecidos. Esse substantivo junta «知り» (conhecer) e «合い» (fazer um ao outro).
favorite-movie:
  from: ee89fb
  labels: qual | ser | seu | favorito | filme
  keywords: cinema, preferido, predileto, melhor, gosta mais
  glosses: what-is = qual-é
  en: «Favorite» vem antes do substantivo, e a pergunta usa "what", o que, onde dizemos "qual". Os britânicos escrevem "favourite" e preferem "film".
  tr: «En sevdiğin» é uma pequena oração, "que você mais ama", posta antes do substantivo.
  es: «Cuál» escolhe um entre muitos, como o nosso "qual". "Qué es" pediria uma definição.
  de: «Lieblings-», da palavra para "queridinho", se junta a quase qualquer substantivo para nomear o seu favorito.
  fr: «Quel», «ton» e «préféré» são todos masculinos por causa de «film», seja quem for a pessoa.
  it: «Qual è» se escreve sem apóstrofo. O adjetivo «preferito» vem depois do substantivo.
  pt: «Favorito» vem depois do substantivo, como em espanhol, francês e italiano. Inglês, alemão, turco e japonês o põem antes.
  ja: «一番», literalmente "número um", significa "o mais". A pergunta informal pode terminar em «何», sem verbo nenhum.
cannot-dance:
  from: 293274
  labels: eu | não | saber | dançar
  keywords: dança, festa, balada, baile, desajeitado
  glosses: I-know = sei | en:know = saber | fr:know = sei | de:can = posso | tr/Dans = dança
  en: Uma habilidade pede «how», como, depois de «know». O mais curto "I can't dance" diz o mesmo.
  tr: Dançar é "fazer dança". «Etmeyi» transforma isso em substantivo, o objeto de "não sei".
  es: «Sé» mais infinitivo é saber fazer, como em português. "No puedo bailar" diria que algo o impede.
  de: O alemão usa «kann», posso, também para habilidades. A frase pode dizer "não sei dançar" ou "não posso dançar".
  fr: «Sais» se liga direto ao infinitivo, como o nosso "sei". A negação envolve só o primeiro verbo.
  it: «So», "sei", é o verbo das habilidades. «Ballare» é o dançar do dia a dia; "danzare" lembra o palco.
  pt: «Sei» basta antes do infinitivo. Aqui o inglês diz "saber como", e o alemão e o japonês usam "poder".
  ja: Um verbo diz tudo. "Odoru" (dançar) vira "odoreru" (poder dançar), e «-ない» acrescenta o "não".
city-beautiful:
  from: 6e6e3f
  labels: esta | cidade | ser | linda
  keywords: bonita, bela, maravilhosa, elogio, passeio
  glosses: very-beautiful = belíssima | wonder-beautiful = maravilha-bela
  en: Nem «this» nem «beautiful» mudam com o gênero, porque os substantivos ingleses não têm gênero.
  tr: Não é preciso o "é". «Güzel» sozinho pode ser um morno "legal", por isso «çok» reforça o elogio.
  es: Substantivos em «-dad» são femininos, como os nossos em "-dade", daí «esta» e «hermosa». «Es» mostra uma qualidade duradoura.
  de: «Wunder-» (maravilha) reforça «-schön», que sozinho pode ser só "legal". Depois de «ist», o adjetivo não leva terminação.
  fr: «Belle» é o feminino de "beau" e concorda com «ville», que é cidade de qualquer tamanho, e não vila.
  it: «-issima» é o nosso "-íssima", que os italianos usam à vontade nos elogios. «Città» tem a tônica na última vogal.
  pt: «Linda» já é forte sem reforço; turco, alemão e italiano acrescentam um. O «-a» concorda com «cidade», coisa que o inglês não faz.
  ja: O «ね» final convida o outro a concordar, como o nosso "né". «きれい» significa "limpo" além de "bonito".
come-with-us:
  from: 83b153
  labels: vir | com | nós
  keywords: conosco, convite, convidar, junto, acompanhar, bora
  glosses: us = nós | tr/gel = venha | en/Come = venha | es/Ven = venha | de/Komm = venha | fr/Viens = venha | it/Vieni = venha | ja/おいで = venha | ja/よ = ênfase
  en: Depois de preposição, "we" vira «us». Diz-se «come», e não "go", porque o outro vem se juntar a quem fala.
  tr: A terminação «-le» significa "com". Antes dela, o pronome "biz" assume a forma possessiva «bizim-».
  es: «Nosotros» não se funde com a preposição, ao contrário do nosso "conosco". Um grupo só de mulheres diz "nosotras".
  de: «Mit» também pode ficar sem «uns». Um simples «komm mit» significa "vem junto".
  fr: Entre amigos se diz muito "on", a gente, mas depois de uma preposição como «avec» tem de ser «nous».
  it: «Vieni» também é "você vem", então subir a voz transforma a frase na pergunta "você vem com a gente?".
  pt: «A gente» serve até depois de preposição, no lugar de "conosco". O "on" francês, seu equivalente, só pode ser sujeito.
  ja: «一緒に», "junto", dispensa o "nós". «おいで» é um "vem" carinhoso, para amigos e crianças.
who-won:
  from: 9eab78
  labels: quem | ganhar | o | jogo
  keywords: partida, placar, vencedor, venceu, futebol, resultado
  glosses: de:won = ganhado | fr:won = ganhado | it:won = ganhado | it/la = a
  en: Não é preciso "did" aqui, pois o próprio interrogativo é o sujeito. «Won» soa igual a "one", um.
  tr: «Kim» fica logo antes do verbo, o lugar da ênfase. A terminação de objeto em «maçı» mostra que é um jogo específico.
  es: O jogo esportivo é um «partido»; o de cartas ou xadrez é uma "partida". «Ganó» também vale para dinheiro, como "ganhou".
  de: «Wer» significa "quem". «Hat» e «gewonnen» formam uma moldura em volta do objeto.
  fr: 'O francês falado forma este passado com "ter": «a gagné» é "ganhou". Uma partida esportiva é um «match», e não um "jeu".'
  it: «Vinto» é o particípio irregular de "vincere". Atenção ao fim de «partita», pois "partito" é partido político.
  pt: «Ganhou» serve para jogo, salário e presente. O inglês e o alemão costumam usar verbos diferentes para esses casos.
  ja: Com dois times se pergunta «どっち», "qual dos dois". A fala informal cita o tema e só faz uma pausa.
what-studying:
  from: 27070f
  labels: o que | você | estudar
  keywords: faculdade, universidade, curso, estudante, graduação, matéria
  glosses: de/studierst = estuda | fr/étudies = estuda
  en: «You» divide o verbo em dois. Feita a um estudante, a pergunta é sobre o curso, e não sobre a lição de hoje.
  tr: Na universidade se "lê" uma matéria, por isso a mesma pergunta pode ser "o que você está lendo?".
  es: O presente simples pergunta pela área da pessoa. «Estudias» tem um i que falta no nosso "estudas".
  de: Aqui «studierst» fala de um curso superior. Estudar para a escola ou para uma prova é "lernen".
  fr: «Est-ce que», como o nosso "é que", marca a pergunta e deixa «tu étudies» na ordem normal.
  it: O radical de "studiare" já termina em i, por isso «studi» não ganha um segundo para dizer "tu".
  pt: Nosso «o que» tem duas palavras e, na conversa, pode ir para o fim. Aqui, em inglês e alemão, o interrogativo abre a pergunta, e um verbo vem antes do sujeito.
  ja: «何» leva «を» como qualquer outro objeto. O «の» final mostra que quem pergunta está curioso para ouvir mais.
used-to-soccer:
  from: 020563
  labels: eu | antes | jogar | futebol
  keywords: bola, esporte, antigamente, time, pelada, costumava
  glosses: fr:played = jogava | de:have = tenho
  en: 'O inglês não tem o nosso imperfeito: «used to» marca um hábito que acabou. Aqui o verbo não significa "usar".'
  tr: «-rdı-» junta a marca de hábito à de passado. «Eskiden» é, literalmente, "do antigo".
  es: «-aba» é o nosso "-ava", e «antes» mostra que o hábito acabou. Espanha e Argentina dizem "jugaba al fútbol".
  de: O alemão não tem forma verbal para hábitos passados, então «früher» faz o serviço. Com «früher» na frente, «ich» vem depois de «habe».
  fr: «Jouais» é o imperfeito, como "jogava". «Foot» é a forma curta e cotidiana de "football".
  it: Futebol é «calcio», literalmente "chute". O «-av-» do verbo, igual ao nosso, mostra que era um hábito.
  pt: «Jogava» já mostra o hábito, em contraste com "joguei". O inglês usa aqui uma locução para isso, e o alemão, de um advérbio.
  ja: Em japonês se "faz" um esporte. «昔» pode ser a antiguidade ou só os tempos de escola.
you-are-right:
  from: 58c57d
  labels: você | estar | certo
  keywords: certo, concordo, verdade, exato, correto
  glosses: de:have = tem | fr:have = tem | that = esse | de/recht = razão | ja/通り = jeito
  en: «Right» descreve a pessoa, como em "você está certo". «You're» soa igual a "your", seu.
  tr: «Hak-» é um direito, «-lı-» significa "com", e «-sın» diz "você". Não é preciso verbo à parte.
  es: Como em português, tem-se razão. Para concordar com força, diga "tienes toda la razón".
  de: 'Como nós, o alemão usa "ter": «hast recht» é "tem razão". "Richtig" é para a resposta correta, e não para quem a dá.'
  fr: 'Você tem razão, sem artigo. Estar errado se constrói do mesmo jeito: "tu as tort".'
  it: A pessoa tem «ragione», razão. Já a resposta correta é "giusta".
  pt: Com «tem razão», estar certo é uma posse, como em espanhol, francês, italiano e alemão. O inglês e o turco usam um adjetivo.
  ja: O japonês concorda com o que foi dito, e não com a pessoa. «その通り» significa "bem desse jeito".
only-joking:
  from: 64df50
  labels: eu | só | brincar
  keywords: brincadeira, piada, zoeira, não é sério, humor
  glosses: 'de:have = tenho | es/estaba = estava : estar + eu | it/Stavo = estava : estar + eu | tr/şaka = brincadeira | ja/冗談 = brincadeira'
  en: «Only» se encaixa entre as duas formas verbais. Os americanos costumam encurtar tudo para "just kidding".
  tr: Em turco se "faz brincadeira". «-ıyordu-» empilha a marca de ação em curso e a de passado, como "estava fazendo".
  es: «Bromeando» vem de "broma", brincadeira; "brincar" em espanhol é pular. A piada que se conta é um "chiste".
  de: Literalmente, "fiz graça", sem ideia de zombar de ninguém. Como aparte rápido, «Spaß» sozinho é "brincadeira".
  fr: O francês acrescenta «c'est tout», "é só isso", no fim. A terminação «-ais» é a do imperfeito, "brincava".
  it: «Scherzando» é a mesma palavra que pede aos músicos que toquem com graça. Um simples "scherzavo" também serve.
  pt: «Brincando» serve para a piada e para a criança no quintal. Inglês, espanhol, francês e italiano costumam usar um verbo para cada coisa.
  ja: Quem fala some da frase, que diz só "é mera brincadeira". «よ» insiste com quem acreditou.
how-pronounce:
  from: 328315
  labels: como | isso | pronunciar
  keywords: pronúncia, falar, som, sotaque, ler em voz alta
  glosses: one = a-gente | that = isso
  en: A passiva evita dizer quem fala, como o nosso "se". O substantivo perde um o e se escreve "pronunciation".
  tr: De uma palavra escrita se pergunta como ela é lida, com «-n-» marcando a passiva. O verbo formal é "telaffuz etmek".
  es: «Se» omite quem fala, como em português. Mas a tônica de «pronuncia» cai no "nun", como no nosso substantivo "pronúncia".
  de: Pronunciar é "falar para fora", e «aus» se destaca e vai para o fim. «Man» são as pessoas em geral.
  fr: O reflexivo «se prononce» faz as vezes da passiva, como em português. «Ça» é a palavra que você aponta.
  it: «Si» deixa sem nome quem fala. O mesmo molde dá "come si scrive?", como se escreve?
  pt: «Se» esconde quem fala, onde o inglês usa a passiva. «Pronuncia» se escreve como em espanhol e italiano, mas nessas duas línguas a tônica não cai no i.
  ja: «発音» se escreve "emitir som", e «します» faz disso um verbo. Para um kanji, pergunte como se lê, com "yomimasu".
come-often:
  from: 3386eb
  labels: você | vir | aqui | com frequência
  keywords: cantada, paquera, frequenta, bar, costuma, flerte
  glosses: do = aux. | tr/gelir = vem | de/Kommst = vem | fr/viens = vem | ja/来る = vem
  en: O presente simples pergunta por um hábito. Como a nossa, a pergunta é uma cantada famosa.
  tr: O movimento pede «buraya», "para cá", e não "burada". «-ir» é o tempo dos hábitos.
  es: «Seguido» é o "com frequência" da América Latina. A Espanha diz "a menudo".
  de: O movimento até aqui pede «hierher», "para cá". O simples "hier" indica o lugar em que se está.
  fr: «Souvent» vem logo depois do verbo, antes do lugar. Basta subir a voz para perguntar.
  it: «Spesso» costuma vir logo depois do verbo. Como adjetivo, a mesma palavra significa "espesso".
  pt: Exageramos com «sempre», onde as outras sete frases dizem "com frequência".
  ja: '«よく» significa "bem" e "com frequência". Duas partículas se empilham: «に» para o destino e «は» para o tema.'
beer-on-me:
  from: 9b2be5
  labels: eu | pagar | te | uma | cerveja
  keywords: chope, bebida, rodada, bar, por minha conta, convidar
  glosses: to-you = te | give = dou | fr:offer = ofereço | ja/おごる = pago | de/ein = um
  en: «'ll» faz uma oferta na hora. Em inglês se "compra" a cerveja, e «you» logo depois de «buy» significa "para você".
  tr: '"Ismarlamak" é pedir algo e pagar para alguém. A terminação «-yayım» oferece, como "deixa que eu".'
  es: '"Convidar" alguém é pagar para ele. A Espanha acrescenta uma preposição: "te invito a una cerveza".'
  de: Pagar para alguém é "dar para fora". O verbo "ausgeben" se divide, e «aus» espera até o fim.
  fr: «Offre» é dar de presente, então fica claro quem paga. Amigos também dizem "je te paie une bière".
  it: A bebida se "oferece". No caixa, "offro io" quer dizer "é por minha conta".
  pt: Nós "pagamos" a cerveja, sem rodeios, onde francês e italiano "oferecem" e o espanhol "convida". E usamos «te» até com quem tratamos por "você".
  ja: «おごる» é pagar a comida ou a bebida de alguém. Alongue a vogal de «ビール», pois "biru" é um prédio.
dont-know-either:
  from: d48c8c
  labels: eu | não | saber | também
  keywords: nem eu, sei lá, nem ideia, tampouco, desconheço
  glosses: 'es/tampoco = tampouco : não + também | es/sé = sei | de/weiß = sei | fr/sais = sei | it/so = sei | en/either = tampouco | fr/non plus = tampouco'
  en: Nesta frase negativa, "too", também, dá lugar a «either», que fica no fim.
  tr: «Ben» aparece porque «de», "também", tem de seguir a palavra a que se refere. Este «de» se escreve separado.
  es: «Tampoco» é o nosso "também não" e se usa todo dia. Antes do verbo, dispensa o "no".
  de: O alemão diz «auch nicht», "também não", como nós. «Weiß» se escreve igual à palavra para "branco".
  fr: Depois de negação, "aussi" (também) dá lugar a «non plus». A resposta curta é "moi non plus", nem eu.
  it: «Io» vai para o fim, para dar ênfase. O italiano nega duas vezes, com «non» e "neanche".
  pt: Basta somar «também não», como no alemão. Inglês, espanhol, francês e italiano trocam o "também" por outra palavra.
  ja: «も» é "também" em frases afirmativas e negativas. Precisa seguir uma palavra, por isso «私» não pode faltar aqui.
my-name-is:
  from: 045cc0
  labels: meu | nome | ser | Ana
  keywords: me chamo, apresentar, apresentação, sou, prazer
  glosses: en/is = é | fr/appelle = chamo
  en: Como nós, o inglês faz de «name» o sujeito e o liga com «is». Em ambiente descontraído, basta "I'm Ana".
  tr: A terminação «-ım» significa "meu", e não é preciso "é". Ponha "benim" na frente para dar ênfase ao "meu".
  es: O usual é "me chamo", sem o verbo ser. "Mi nombre es Ana" também está certo, mas é mais formal.
  de: «Heiße» diz "me chamo" em uma palavra. Com o sobrenome, também é comum "mein Name ist".
  fr: O francês diz "eu me chamo", e "me" se reduz a «m'» antes de vogal. Sem «m'», a frase seria "eu chamo a Ana".
  it: «Mi chiamo» é "me chamo", com o "eu" na terminação «-o». O ch soa como k.
  pt: Preferimos «meu» «nome», como o inglês. Espanhol, francês e italiano preferem "me chamo".
  ja: «申します» é um "dizer" humilde, e «と» marca o nome como aquilo que se diz. Nunca ponha "-san" no seu próprio nome.
dont-speak-german:
  from: df4569
  labels: eu | não | falar | alemão
  keywords: idioma, língua, entendo, estrangeiro, não sei
  glosses: de/spreche = falo | fr/parle = falo
  en: '"Not" não consegue negar «speak» sozinho, então se apoia no auxiliar "do", e os dois se contraem em «don''t».'
  tr: O turco diz "não sei alemão". "Konuşmuyorum", não estou falando, poderia soar como uma escolha.
  es: «No» vem logo antes do verbo, como em português. O h de «hablo» é mudo, e «alemán» se escreve com minúscula.
  de: O alemão põe a negação no substantivo, como em "falo nenhum alemão". «Kein» toma o lugar de "nicht".
  fr: «Ne» e «pas» abraçam o verbo. Depois de «parle», o nome da língua dispensa artigo.
  it: O país é "Germania", mas a língua é «tedesco», parente distante da palavra "Deutsch".
  pt: O mesmo «não» nega o verbo e responde a perguntas. Inglês, alemão, francês e italiano costumam usar palavras diferentes para as duas funções.
  ja: O japonês diz "não consigo falar". «は» destaca o alemão, sugerindo que outro idioma talvez sirva.
say-in-english:
  from: 80e452
  labels: como | dizer | isto | em | inglês
  keywords: traduzir, tradução, como fala, palavra, vocabulário
  glosses: do = aux. | one = a-gente | what = o-que | ja/言います = diz
  en: «You» aqui são as pessoas em geral, como o nosso "se". Como em português, a pergunta começa com «how», como.
  tr: O «-n-» de «söylenir» dá "é dito", sem nomear quem fala. «Nasıl» fica logo antes do verbo.
  es: «Se dice» é o nosso "se diz". Ponha qualquer palavra no lugar de «esto» para perguntar por ela.
  de: Dizem-se as coisas "sobre" uma língua, com «auf». «Man» são as pessoas em geral, e não "Mann", homem.
  fr: «On» são as pessoas em geral e vem depois do verbo para perguntar. O t de «dit», em geral mudo, soa antes de «on».
  it: «Si dice» é o nosso "se diz". Para "isto", basta apontar, ou ponha a própria palavra depois de «dice».
  pt: «Se diz» não nomeia ninguém, como em espanhol e italiano. Inglês, alemão e francês usam aqui um sujeito genérico.
  ja: O japonês pergunta "o que", e não "como", e «と» o marca como as palavras ditas. «で» mostra a língua como meio.
