miss-you:
  from: 52fc0f
  labels: eu | sentir falta | você
  keywords: saudade, saudades, longe, distância, ausência
  glosses: 'pt/Sinto = Sinto : sentir + eu | en/miss = sinto-falta | de/vermisse = sinto-falta | fr/manques = falta'
  en: Um verbo só, «miss», diz "sentir falta". O sujeito é quem sente, e o objeto é a pessoa ausente.
  tr: O turco usa o passado para um sentimento que já se instalou. O «-m» final é "eu".
  es: Aqui «extraño» é "sinto falta", e não "estranho". O objeto «te» vem antes do verbo. Na Espanha se ouve "te echo de menos".
  de: Um verbo só, com a pessoa ausente como objeto. Igualmente comum é "du fehlst mir", você me faz falta.
  fr: 'Os papéis se invertem, como em "você me faz falta": o sujeito é o ausente. "Je te manque" é "você sente a minha falta".'
  it: O sujeito é a pessoa ausente, por isso a terminação de «manchi» significa "tu", e não "eu".
  pt: Repartimos a ideia entre «sinto» e «falta», e a pessoa vira um possessivo no meio. As outras sete frases usam um verbo só.
  ja: O japonês diz "quero encontrar" e deixa as duas pessoas por conta do contexto.
love-you:
  from: 38884b
  labels: eu | amar | você
  keywords: amor, romance, declaração, namorada, namorado, amo-te
  glosses: en/love = amo | de/liebe = amo | fr/aime = amo
  en: As mesmas três palavras servem para o par, os pais ou um amigo íntimo. O mesmo verbo serve até para pizza.
  tr: «Seni», "te", vem primeiro, e o "eu" vem por último, na terminação «-um». O amor leva a forma contínua, «-iyor-».
  es: «Te amo» é para o amor profundo. "Te quiero" é mais leve, serve para amigos e é o que os casais mais dizem na Espanha.
  de: A frase costuma ser reservada ao par. Família e amigos tendem a ouvir "ich hab dich lieb".
  fr: O objeto «t'» vem antes do verbo. Acrescentar "bien" enfraquece a frase para "gosto de você".
  it: «Ti amo» é romântico. À família e aos amigos, os italianos dizem "ti voglio bene", te quero bem.
  pt: Usamos «te» até com quem tratamos por "você", e antes do verbo, como espanhol, francês e italiano. Portugal diz "amo-te".
  ja: Ninguém é nomeado. A palavra é pesada e pouco dita; os casais usam mais "daisuki", gosto muito.
very-happy:
  from: 784304
  labels: eu | estar | muito | feliz
  keywords: contente, alegre, alegria, felicidade, satisfeita
  en: «Happy» serve para um momento alegre e para uma vida feliz, pois o inglês não distingue "estou" de "sou".
  tr: A terminação «-yum» se prende direto ao adjetivo e diz "estou", sem verbo à parte.
  es: «Estoy» dá o seu humor de agora, como em português. "Soy muy feliz" diz que você é feliz na vida.
  de: «Glücklich» é felicidade profunda. Para uma boa notícia, os alemães dizem "ich freue mich sehr".
  fr: «Heureuse» mostra que quem fala é mulher. Um homem diz "heureux".
  it: '«Felice» é igual para mulheres e homens. Uma terminação pode substituir «molto»: "felicissima" ou, para um homem, "felicissimo".'
  pt: «Estou» separa o momento feliz da vida feliz, que pede "sou". O espanhol faz a mesma distinção.
  ja: «嬉しい» é uma alegria do momento e dispensa verbo. A felicidade duradoura é outra palavra, "shiawase".
dont-worry:
  from: a0ad0b
  labels: não | preocupar-se
  keywords: relaxa, calma, sem problema, tranquilo, preocupação
  glosses: tr:do-not = não-faça | make = faça | no = nenhumas | yourself = te | tr/Merak = preocupação | es/preocupes = preocupes | fr/inquiète = preocupes
  en: A ordem negativa começa com «don't», seguido do verbo puro. «Worry» não é reflexivo.
  tr: «Merak» significa preocupação e curiosidade. O auxiliar «et-» faz desse substantivo um verbo, e «-me» torna a ordem negativa.
  es: A ordem negativa pede o subjuntivo, aqui «preocupes». Sem «te», o verbo significa preocupar outra pessoa.
  de: Preocupações são algo que você faz para si mesmo. Muitas vezes a frase se reduz a "keine Sorge".
  fr: Entre amigos, é comum caírem «ne» e «pas». O que sobra, "t'inquiète", continua sendo "não se preocupe".
  it: Para dizer a um amigo que não faça algo, use «non» e o infinitivo. "Non preoccuparti" é igualmente bom.
  pt: Com "você", usamos «se» até entre amigos, onde espanhol, francês e italiano usam "te". Portugal diz "não te preocupes".
  ja: A terminação «-ないで» pede que alguém não faça algo. Acrescente "kudasai" para ser cortês.
why-sad:
  from: ef6b45
  labels: por que | estar | você | triste
  keywords: tristeza, chateado, abatido, o que houve, para baixo
  glosses: for = por
  en: Depois de «why», o verbo «are» passa à frente do sujeito.
  tr: «Neden» é, literalmente, "de quê". A terminação «-sün» transforma o adjetivo em "você está triste".
  es: Na pergunta são duas palavras, sempre com acento. Junto e sem acento, "porque" é o da resposta.
  de: O verbo fica em segundo lugar, logo depois de «warum». "Wieso" é um jeito igualmente comum de perguntar o motivo.
  fr: 'Entre amigos, mantém-se a ordem da afirmação depois de «pourquoi». O francês formal inverte: "es-tu".'
  it: «Perché» serve para perguntar e para responder, sem mudar de grafia.
  pt: Depois de «por que», o sujeito continua antes do verbo. Inglês e alemão invertem os dois nesta pergunta.
  ja: «悲しい» já significa "está triste". O «の» final faz da frase um pedido delicado de explicação.
afraid-of-dogs:
  from: 2ae56c
  labels: eu | estar | com medo | de | cachorros
  keywords: cães, cão, pavor, fobia, animais, assustado
  glosses: de:have = tenho | fr:have = tenho | pt:have = ter | of-the = dos | the = os | tr:fear = temer
  en: O medo é um adjetivo, «afraid», e o plural sem artigo indica cães em geral. "The dogs" seriam cães específicos.
  tr: Teme-se "de" algo, por isso os cães levam «-den». O «-ar-» no verbo marca um traço duradouro.
  es: Tem-se medo "aos" cães, e «les» os anuncia de antemão. Também é comum "me dan miedo los perros".
  de: Tem-se medo "diante de" algo. «Angst» lembra "angústia", mas é a palavra comum para medo.
  fr: Como em português, medo é algo que se tem. «Des» funde "de" e "les", pois cães em geral pedem artigo.
  it: O italiano tem medo "dos cães" mesmo quando fala de todos. «Dei» é "di" fundido com o artigo "i".
  pt: Nomeamos a espécie inteira no singular e sem artigo, «cachorro». Inglês, espanhol, alemão, francês, italiano e turco usam aqui o plural.
  ja: O sujeito são os cães, que dão medo. «怖い» significa tanto "assustador" quanto "assustado".
proud-of-you:
  from: 355ba4
  labels: eu | estar | orgulhoso | de | você
  keywords: orgulho, parabéns, elogio, orgulhosa, muito bem
  glosses: ja/思う = penso
  en: O adjetivo «proud» pede «of», mas o substantivo pede "in", como em "take pride in", ter orgulho de.
  tr: Sente-se orgulho "com" alguém, daí o «-le». O verbo «duy-» também significa "ouvir".
  es: Depois de «de», "tú" vira «ti», sem acento. Uma mulher diz "orgullosa".
  de: O alemão se orgulha "sobre" alguém, e aqui «auf» pede o acusativo «dich».
  fr: O r de «fier» se pronuncia, por isso o feminino "fière" soa igual. Depois de «de», "tu" vira «toi».
  it: «Fiero» é parente de "fera", mas aqui significa apenas "orgulhoso". Uma mulher diz "fiera".
  pt: «Você» não muda depois de preposição. Em espanhol, francês, italiano e alemão, o pronome usado aqui troca de forma.
  ja: Literalmente, "penso em você como um orgulho". Soa solene; o elogio do dia a dia é "yoku ganbatta ne", você se esforçou muito.
angry-with-me:
  from: c551cd
  labels: estar | você | bravo | com | mim
  keywords: zangado, chateado, raiva, irritado, briga, bravo
  glosses: en:me = mim | de:me = mim | fr:me = mim | it:me = mim | ja:me = mim | tr/Bana = a-mim | es/enojada = brava | fr/fâchée = brava | it/arrabbiata = brava
  en: «With» marca o alvo da raiva, como o nosso "com". Os americanos dizem muito "mad at me".
  tr: A raiva se dirige "a" alguém, por isso "ben" vira «bana». «Kızgın» também descreve metal em brasa.
  es: «Enojada» é brava, e não com nojo. «Conmigo» leva n. A um homem, pergunte com "enojado"; a Espanha prefere "enfadada".
  de: No alemão do dia a dia, quem está irritado está «sauer», "azedo". "Wütend" seria furioso.
  fr: A raiva vai «contre», "contra". Com "avec", dá a entender que vocês estão brigados. Para um homem, escreva "fâché".
  it: «Arrabbiata» também é o nome do molho picante de macarrão. A um homem, pergunte com "arrabbiato".
  pt: «Comigo» funde preposição e pronome, como em espanhol. E a nossa «brava» está zangada, enquanto "brava", em italiano, é competente.
  ja: Zangar-se é um verbo, e «-てる» diz que a raiva não passou. A voz subindo faz a pergunta.
too-tired:
  from: a0d9ff
  labels: eu | estar | demais | cansado | para | sair
  keywords: exausto, sono, cansaço, ficar em casa, esgotado, cansada
  en: «Too», "demais", vem antes do adjetivo e, com «to», dá a entender "não vou sair", sem nenhuma negação. Quando tônicos, os dois soam igual.
  tr: O turco diz "cansado a ponto de não poder sair". O "não poder" é o «-ama-» dentro da primeira palavra.
  es: Aqui, com «para», o simples «muy» se entende como "demais", no lugar de "demasiado". Uma mulher diz "cansada".
  de: Depois de «zum», o verbo vira substantivo, por isso «Ausgehen» tem maiúscula. Significa sair para se divertir.
  fr: «Trop» faz par com «pour» para dizer o que o cansaço impede. Uma mulher escreve "fatiguée".
  it: «Uscire» é sair; "salire" seria subir. Uma mulher diz "stanca", mas «troppo» não muda.
  pt: «Demais» vem depois do adjetivo. Em inglês, espanhol, alemão, francês e italiano, a palavra equivalente vem antes.
  ja: '«-すぎて» acrescenta "demais" ao verbo "cansar-se". Depois se diz o resultado com todas as letras: "não posso sair".'
feel-lonely:
  from: ec5c84
  labels: às vezes | eu | sentir-se | solitário
  keywords: solidão, sozinho, isolado, só, saudade de casa
  glosses: en/feel = sinto | de/fühle = sinto | fr/sens = sinto | it/sola = só | ja/なる = fico
  en: O inglês separa «lonely», o sentimento, de "alone", o fato. O nosso "sozinho" serve para os dois.
  tr: «Yalnız» é "solitário", "sozinho" e também "apenas". «Kendimi», "a mim mesmo", é o "me" de "me sinto", e a fala pode omiti-lo.
  es: «Sola» é apenas "sozinha", e «me siento» faz disso um sentimento. Um homem diz "solo".
  de: Com «manchmal» em primeiro lugar, o verbo tem de vir em seguida, e «ich» vem depois do verbo.
  fr: Sentir-se pede «me»; sem ele, «sens» muitas vezes é cheirar. Um homem escreve "seul".
  it: «Sento» sozinho muitas vezes é "ouço". Com «mi», diz como você se sente. Um homem diz "solo".
  pt: «Sozinha» serve para o fato e para o sentimento. Inglês, alemão e japonês têm uma palavra própria para a solidão que dói.
  ja: 'O japonês diz aqui "fico solitário", em vez de "me sinto". O sinal «々» repete o caractere anterior: "vez-vez".'
make-me-laugh:
  from: 6a6207
  labels: você | fazer | me | rir
  keywords: engraçado, divertido, piada, humor, risada
  glosses: bring = traz | en/make = faz | fr/fais = faz
  en: Depois de «make», o segundo verbo vem sem "to", ao contrário de "you want me to laugh".
  tr: Aqui "fazer" é um sufixo. Juntar «-dür-» a «gül-», rir, dá "fazer rir".
  es: «Me» é quem ri, mas fica antes dos dois verbos, como em português. «Reír» tem duas sílabas.
  de: O alemão diz "você me leva ao riso". «Lachen» é o verbo usado como substantivo, daí a maiúscula.
  fr: «Fais» e «rire» agem como um só verbo, por isso «me» não pode ficar entre eles.
  it: «Fai» com infinitivo é causar algo. Dita com frieza, a frase também significa "você é ridículo".
  pt: Precisamos de dois verbos, «faz» e «rir». O turco e o japonês põem o "fazer" dentro do verbo, como sufixo.
  ja: «-せて» significa "fazer", e «くれる» mostra isso como um favor a quem fala. Sem «いつも», "sempre", a frase pode soar sarcástica.
trust-you:
  from: 7d7544
  labels: eu | confiar | você
  keywords: confiança, acredito, fé, contar com, confiar
  glosses: make = faço | en/trust = confio | de/vertraue = confio | fr/confiance = confiança
  en: «Trust» se liga direto à pessoa, sem o nosso "em". Nomeia um estado, por isso o inglês evita "I am trusting".
  tr: A confiança vai "a" alguém, por isso "sen" vira «sana». «Güven-» também é o substantivo confiança.
  es: Como em português, confia-se "em" alguém, e «en» não pode faltar. «Confío» leva acento no í.
  de: O verbo "vertrauen" pede o dativo, por isso a pessoa é «dir», e não "dich".
  fr: O francês "faz confiança" a alguém. O verbo "confier" é para confiar uma coisa ou um segredo.
  it: «Mi» faz parte do verbo, como em "fiar-se", e não quer dizer "confio em mim". A pessoa em quem se confia vem depois de «di».
  pt: Confiamos «em» alguém, como o espanhol. Aqui o italiano usa "de", o turco usa "a", e o inglês não usa nada.
  ja: Um só verbo serve para acreditar e confiar. O «よ» final dirige a garantia a quem ouve.
little-nervous:
  from: 174b7f
  labels: eu | estar | um pouco | nervoso
  keywords: ansioso, tenso, preocupado, estressado, nervosa, ansiedade
  en: «A little» funciona como um advérbio só, "um pouco". «Nervous» é ansioso, e não irritado.
  tr: «Gergin-» é "esticado", como uma corda. Para o nervosismo bom, os turcos dizem "heyecanlıyım", estou empolgado.
  es: Com "soy" no lugar de «estoy», você seria uma pessoa nervosa por natureza. Uma mulher diz "nerviosa".
  de: «Etwas» costuma significar "algo", mas antes de adjetivo pode ser "um pouco".
  fr: Não tire «un», porque «peu» sozinho é "pouco", quase nada. Uma mulher diz "nerveuse".
  it: «Po'» é "poco" encurtado. Como no Brasil, «nervoso» também pode ser irritado. Uma mulher diz "nervosa".
  pt: Nosso «nervoso» pode ser ansioso ou irritado, como em italiano. O "nervous" do inglês é ansioso, sem a ideia de raiva.
  ja: O japonês usa um verbo feito de «緊張», tensão. «-ています» mostra que você está nesse estado agora.
hate-waiting:
  from: d359e3
  labels: eu | odiar | esperar
  keywords: detesto, impaciente, fila, demora, aguardar, espera
  glosses: waiting = esperar | en/hate = odeio | de/hasse = odeio | fr/déteste = odeio
  en: A terminação «-ing» deixa o verbo servir de objeto, onde usamos o infinitivo. "I hate to wait" dá quase no mesmo.
  tr: Odeia-se "de" algo, por isso o infinitivo «beklemek-» leva a terminação «-ten».
  es: O que se odeia fazer vai no infinitivo, como em português. «Odio» não ganha o ditongo de "odeio".
  de: «Es» guarda o lugar do objeto até que «zu warten» chegue para dizer o que se odeia.
  fr: «Déteste» é o verbo comum para odiar algo. «Attendre» significa "esperar", e não "atender".
  it: O infinitivo vem sem palavra de ligação. «Odio» é também o substantivo "ódio".
  pt: Depois de «odeio» basta o infinitivo. O inglês usa aqui a forma em "-ing", e o japonês precisa fazer do verbo um substantivo.
  ja: «の» transforma "esperar" em substantivo. «大嫌い» é adjetivo, por isso a espera é o sujeito, e não o objeto.
fell-in-love:
  from: b1b97f
  labels: eu | ficar | apaixonado | por | ela
  keywords: paixão, amor, apaixonar, romance, namorada, gamado
  glosses: 'fell = caí | love = amor | am = sou | de:have = tenho | it/sono = sou : eu + ser'
  en: O amor é um lugar em que se cai. «With», "com", não quer dizer que ela sinta o mesmo.
  tr: Em turco se fica apaixonado "a" alguém. «Ona» não tem gênero, então também poderia ser "a ele".
  es: Um verbo reflexivo, tirado de "amor", faz tudo. Esse verbo pede «de», e não "por", e não significa namorar.
  de: Em alemão a pessoa se apaixona "para dentro" de alguém. O prefixo «ver-» e «mich» transformam "lieben", amar, em apaixonar-se.
  fr: O francês "cai apaixonado", com o adjetivo «amoureux». Uma mulher diz "tombée amoureuse".
  it: Sem «mi», seria "estou apaixonado por ela". Uma mulher diz "innamorata".
  pt: Nosso verbo vem de "paixão"; o do espanhol e o do italiano, de "amor". E nos apaixonamos «por» alguém, onde essas duas línguas usam "de".
  ja: No dia a dia se diz "passei a gostar dela". "Koi ni ochita", literalmente "caí no amor", é coisa de canções e romances.
not-your-fault:
  from: dffd0c
  labels: isso | ser | não | sua | culpa
  keywords: culpado, erro, responsabilidade, consolar, culpar
  glosses: your = sua | it-is = isso-é
  en: «Not» vem logo depois do verbo "be", sem "do". "It isn't" é o outro jeito de contrair.
  tr: Aqui "sua" aparece duas vezes, em «senin» e na terminação «-un». «Suç-» também significa crime.
  es: «Tu» é a forma curta, que só vem antes de «culpa». A Espanha tende a dizer "no es culpa tuya".
  de: «Schuld» é culpa e dívida em uma palavra só. O plural, "Schulden", é o dinheiro que se deve.
  fr: Na fala isto se reduz a "c'est pas ta faute". Muita gente também diz "de ta faute".
  it: Nesta expressão fixa, «tua» vem depois do substantivo, como em português, e o artigo habitual cai.
  pt: Podemos pôr «sua» depois de «culpa» sem mudar sua forma, como o italiano. Em inglês, alemão e francês, o possessivo vem aqui antes.
  ja: «せい» é a causa de algo ruim. Para a causa de algo bom, o japonês tem "okage".
cannot-believe:
  from: 739215
  labels: eu | poder | não | acreditar | isso
  keywords: inacreditável, incrível, surpresa, chocado, mentira, sério
  glosses: manage = consigo | de/kann = posso
  en: «Can't» é a contração de "cannot". A exclamação serve para boas e más notícias.
  tr: Uma única vogal, «-a-», carrega o "poder". Sem ela, "inanmıyorum" é "não acredito".
  es: «Lo» pode ficar antes dos dois verbos ou se prender ao segundo, como em "no puedo creerlo".
  de: «Kann» manda «glauben» para o fim, e todo o resto fica entre os dois verbos.
  fr: O francês diz "não consigo acreditar nisso". «Y» vale por "à" mais a notícia e vem antes de «croire».
  it: «Ci» aqui não é "nos". Vale por "a" mais a notícia, pois aqui se acredita "a" algo.
  pt: Exclamamos só «não acredito», sem objeto. As outras sete frases acrescentam um "poder" ou "conseguir".
  ja: 'As peças se empilham: «信じ-» (acreditar), «-られ-» (poder) e «-ない» (não). Muitas vezes expressa indignação.'
need-hug:
  from: 60aed5
  labels: eu | precisar | um | abraço
  keywords: abraçar, carinho, colo, consolo, aconchego
  glosses: 'fr:have = tenho | tr/ihtiyacım = necessidade-minha : necessidade + minha | fr/besoin = necessidade | it/bisogno = necessidade | en/need = preciso | de/brauche = preciso | ja/ほしい = quero | de/eine = uma'
  en: «Hug» é substantivo e verbo, e «a» mostra que aqui é o substantivo.
  tr: O turco diz "minha necessidade de abraçar existe". O ç de "ihtiyaç" vira c antes da terminação.
  es: «Abrazo» contém "brazo", braço. Como no Brasil, os amigos fecham uma mensagem com «un abrazo».
  de: «Umarmung» vem da ideia de "pôr os braços em volta". Substantivos formados com «-ung» são femininos, daí «eine».
  fr: O francês "tem necessidade de" algo. «Câlin» é um abraço íntimo, de carinho, e não um cumprimento.
  it: «Bisogno» é substantivo, por isso precisa de «ho» antes e de «di» depois.
  pt: «Preciso» é um verbo, mas pede «de», como o "ter necessidade de" do francês e do italiano. O espanhol dispensa a preposição.
  ja: «ほしい» depois desta forma verbal significa "quero que você faça". «ハグ» vem do inglês.
all-will-be-fine:
  from: a602ee
  labels: tudo | ficar | bem
  keywords: dar certo, consolar, calma, vai passar, tranquilizar
  glosses: ja/いく = vai
  en: Aqui o futuro se forma com um auxiliar, «will». Em um consolo como este, «fine» significa "bem", e não "fino".
  tr: O futuro é a terminação «-acak» em «ol-», ser ou ficar. «Her şey» se escreve sempre separado.
  es: «Va a» forma o futuro, com um "a" que nós não usamos. A Espanha prefere "todo irá bien".
  de: «Wird» significa "fica", "torna-se". Já olha para a frente, por isso dispensa o tempo futuro.
  fr: Em francês as coisas "vão" bem. «Ira» é o futuro de "aller", tal como o nosso "irá".
  it: O verbo vem primeiro, e o sujeito «tutto», depois. O italiano diz que as coisas "irão" bem.
  pt: «Ficar» marca a mudança de estado, onde o inglês usa "ser", e francês e italiano, "ir". E o sujeito «tudo» vem depois do verbo, como em italiano.
  ja: O japonês não tem tempo futuro, então o simples «いく», "ir", faz a previsão. «よ» acrescenta firmeza.
thinking-of-you:
  from: c49f20
  labels: eu | pensar | em | você
  keywords: pensamento, lembrando, carinho, solidariedade, saudade
  glosses: "en/I'm = eu-estou : eu + estar | es/Estoy = eu-estou : estar + eu | it/sto = eu-estou : estar + eu | pt/Estou = Estou : estar + eu | de/denke = penso | fr/pense = penso"
  en: Com «of», "de", é um jeito fixo de mandar carinho ou solidariedade. "About" sugere uma reflexão mais longa.
  tr: Em turco simplesmente "se pensa alguém". «Seni» é objeto direto, sem palavra para "em".
  es: Pensa-se "em" alguém, como em português. "Pensar de" é ter uma opinião sobre a pessoa.
  de: Os pensamentos se dirigem «an», "a", alguém. O presente simples também vale por "estou pensando".
  fr: A pessoa em quem se pensa vem depois do verbo, como «à toi». Neste sentido, não se usa "te" antes do verbo.
  it: O italiano pode "pensar alguém" diretamente, com «ti». "Sto pensando a te" dá mais destaque à pessoa.
  pt: Pensamos «em» alguém, como o espanhol. O inglês pensa "de", o francês pensa "a", e o turco dispensa a preposição.
  ja: Em japonês se pensa "as coisas de" alguém. «のこと» costuma seguir a pessoa que é objeto de pensamentos ou sentimentos.
movie-made-cry:
  from: 31e04e
  labels: o | filme | fazer | me | chorar
  keywords: cinema, lágrimas, emocionante, triste, comovente
  glosses: en:made = fez | es:made = fez | crying = choro | that = aquele | es/La = a
  en: Só «made» mostra o passado, e «cry» fica na forma básica. Os britânicos costumam dizer "film".
  tr: Uma única letra, «-t-», transforma «ağla-», chorar, em "fazer chorar". O «-tı» seguinte é o passado.
  es: '«Hizo» é o passado irregular de "hacer": "fez". Entre amigos, «película» costuma virar "peli".'
  de: O filme "me levou ao choro". «Weinen» é o verbo usado como substantivo, daí a maiúscula.
  fr: Antes de infinitivo, o particípio «fait» não concorda, por isso uma mulher escreve do mesmo jeito.
  it: Três verbos ficam em fila, e «mi» vem antes de todos. «Ha fatto» é o passado do dia a dia, "fez".
  pt: «Fez» com infinitivo diz quem causou o choro. O turco resolve com uma letra no verbo, e o japonês prefere a passiva.
  ja: O japonês tende a evitar uma coisa como sujeito que age sobre alguém, e aqui diz "fui levado a chorar por aquele filme".
kids-bored:
  from: ab8875
  labels: as | crianças | estar | entediadas
  keywords: tédio, filhos, miúdos, nada para fazer, aborrecidos
  glosses: are = estão | ja/退屈してる = entediadas-estão | es/Los = os | de/Den = aos | fr/Les = os | it/I = os
  en: «Bored» é como elas se sentem. "Boring" diria que as próprias crianças são chatas.
  tr: «Sıkıldı» é, literalmente, "foi espremido". O verbo pode ficar no singular, pois «-lar» já mostra o plural.
  es: «Aburridos» é entediados, não aborrecidos de raiva. Com «están», sentem tédio; com "son", são chatos.
  de: É entediante "para as crianças", por isso «ist» fica no singular. "Die Kinder sind langweilig" as chama de chatas.
  fr: As crianças "se entediam". A terminação de plural «-ent» é muda.
  it: Entediar-se é um verbo reflexivo. «Annoiano» vem de "noia", tédio, e não de "nojo".
  pt: «Crianças» é feminino mesmo que sejam só meninos, e leva junto «as» e «entediadas». Espanhol e italiano usam o masculino.
  ja: «-たち» marca um grupo de pessoas. «退屈» é tédio, e «-してる» diz que elas estão nele agora.
changed-mind:
  from: 7f76b1
  labels: eu | mudar | minha | opinião
  keywords: opinião, desisti, reconsiderar, decisão, voltar atrás
  glosses: en:changed = mudei | ja:changed = mudou | my = minha | de:have = tenho | fr:have = tenho | ja/気 = ânimo
  en: «Mind», mente, aqui é decisão ou opinião. A expressão leva um possessivo, aqui «my», e não "the".
  tr: '"Fikir", ideia, perde a segunda vogal antes de «-im-», "minha". O «-m» bem no fim é "eu".'
  es: «De» com substantivo sem artigo indica a troca de um por outro, como em português. A mesma construção serve para trocar de trem ou de emprego.
  de: «Meinung» é opinião e só se parece com «meine». Para mudança de planos, é comum "ich habe es mir anders überlegt".
  fr: Como nós, o francês muda "de opinião", sem possessivo. «Avis» aqui é opinião, e não aviso.
  it: O italiano simplesmente "muda ideia", sem "de", sem artigo e sem possessivo.
  pt: Mudamos «de» ideia, sem possessivo, como espanhol e francês. Inglês, alemão e turco mudam "a minha".
  ja: Em vez de "mudei de ideia", diz-se "a ideia mudou". «気», mente ou ânimo, é o sujeito.
dont-want-talk:
  from: 419a4a
  labels: eu | não | querer | conversar
  keywords: falar, discutir, me deixa, chateado, conversa
  glosses: de/will = quero | fr/veux = quero
  en: A negação vai em «want», e não em «talk». Acrescentar "about it" recusaria só um assunto.
  tr: 'A ordem é quase o inverso da nossa: "falar, querer, não, eu".'
  es: O infinitivo «hablar» vem direto, com o mesmo «-ar» do português. O h é mudo e corresponde ao f de "falar".
  de: «Will» significa "quero" e não marca o futuro, como o "will" inglês faz. O verbo seguinte vem sem "zu".
  fr: «Ne» e «pas» cercam só «veux», e o infinitivo fica de fora. "Je n'ai pas envie de parler" é mais suave.
  it: «Non voglio» é uma recusa firme. "Non mi va di parlare" diz com mais delicadeza "não estou a fim".
  pt: «Conversar» é para nós um verbo do dia a dia. Espanhol, francês e italiano usam aqui simplesmente "falar".
  ja: Aqui "querer" é uma terminação, "-tai". Ela vira «-たく-» para que «-ない» possa negá-la.
you-scared-me:
  from: 2c6a32
  labels: você | assustar | me
  keywords: susto, medo, espanto, surpresa, sobressalto
  glosses: en:scared = assustou | de:have = tem | fr:have = tem
  en: Aqui «scared» é uma ação passada, um susto. Em "I'm scared", estou com medo, a mesma palavra nomeia um estado.
  tr: «Korkut-» é «kork-», temer, com um sufixo que significa "fazer". A última letra, «-n», diz quem fez.
  es: A terminação «-aste» contém "tu" e o passado. A Espanha costuma dizer "me has asustado".
  de: «Erschreckt» é o que se faz a outra pessoa. Quem leva o susto fica "erschrocken".
  fr: No dia a dia, o francês "faz medo" a alguém. O verbo "effrayer" é mais livresco.
  it: Um susto de um segundo atrás leva o passado composto, com «hai». Uma mulher também pode dizer "spaventata".
  pt: «Assustou» vem de "susto", que separamos de "medo". O francês e o turco usam aqui a própria raiz do medo.
  ja: O japonês relata a reação de quem fala, "levei um susto", e não nomeia o culpado.
can-you-forgive:
  from: 71a5c5
  labels: poder | você | perdoar | me
  keywords: perdão, desculpa, desculpar, fazer as pazes, arrependido
  glosses: tr/affedebilir = perdoar-poderia | en/Can = pode | de/Kannst = pode | fr/peux = pode
  en: «Can» pergunta se a pessoa é capaz de perdoar de coração. «Forgive» pesa muito mais que "excuse".
  tr: «Affed-» une "af", perdão, ao auxiliar "et", fazer. O t vira d antes de «-ebil-», "poder".
  es: «-me» se escreve junto com o infinitivo. Depois de um pequeno deslize, basta "¿me perdonas?".
  de: O alemão perdoa "a" alguém, por isso é «mir», e não "mich". A ofensa seria o objeto direto.
  fr: Só a voz subindo marca a pergunta. «Pardonner» é o perdão de verdade, bem mais forte que um "pardon" de passagem.
  it: '"Perdonare" perde a última vogal para receber «-mi». Para coisas pequenas, os italianos usam "scusare".'
  pt: No Brasil, «me» fica solto antes de «perdoar», como em francês. Aqui, espanhol e italiano grudam o pronome no fim do infinitivo.
  ja: Você pergunta "faz o favor de me perdoar?". «くれる» mostra que o favor é para quem fala.
bad-mood:
  from: cbc225
  labels: ele | estar | de | mau | humor
  keywords: mal-humorado, irritado, ranzinza, emburrado, rabugento
  glosses: is = está
  en: Em inglês se está «in», dentro de, um humor, como em um lugar, e «mood» leva aqui o artigo «a».
  tr: O ânimo dele está "quebrado", palavra usada também para máquinas. A terminação «-i» pode ser "dele" ou "dela".
  es: 'É a nossa expressão, mas com «mal»: "malo" se encurta assim antes de substantivo masculino, como «humor».'
  de: Em alemão se tem mau humor, em vez de estar nele, e sem artigo.
  fr: «Humeur» é o estado de espírito, e "humour" é a graça. «Humeur» é feminino, por isso «mauvaise» também é, mesmo para um homem.
  it: «Cattivo» é "mau", e não "cativo". Nada aqui mostra o gênero da pessoa, pois o adjetivo concorda com «umore».
  pt: Estamos «de» mau humor, como espanhol, francês e italiano. O inglês está "em" um, e o alemão o "tem".
  ja: Lê-se "quanto a ele, o humor é ruim". «は» nomeia a pessoa, e «が», o aspecto dela que se descreve.
so-lucky:
  from: fabe0b
  labels: você | ser | tão | sortudo
  keywords: sortudo, sortuda, inveja, felizardo, fortuna
  glosses: en:you-are = você-é | you-are = é | de:have = tem | fr:have = tem | so-much = tanta | good = boa | it/fortunata = sortuda | de/ein = um
  en: O inglês faz da sorte uma qualidade da pessoa, como o nosso "sortudo". Um «so» enfático é mais caloroso que "very".
  tr: «Şans-», sorte, vem do francês "chance". «-lı-» acrescenta "com", e «-sın», "você é".
  es: O espanhol exclama "que sorte você tem". Muitas vezes se diz apenas «qué suerte».
  de: «Glück» é sorte e felicidade. Com "ter", fala de sorte, mas "du bist glücklich" diz que você é feliz.
  fr: Aqui «chance» é sorte, e «tellement de» é "tanta". "Chanceux", sortudo, se ouve mais no Quebec.
  it: «Proprio», "mesmo", dá a ênfase. «Fortunata» se diz a uma mulher, e "fortunato", a um homem.
  pt: Para nós a «sorte» é algo que se tem, por isso o "tão" vira «tanta». Inglês, italiano e turco usam um adjetivo.
  ja: O sujeito é a sorte, que é boa. Um amigo com inveja pode só suspirar "ii nā".
regret-nothing:
  from: 9d3d82
  labels: eu | não | arrepender-se | nada
  keywords: arrependimento, remorso, lamento, valeu a pena, arrependido
  glosses: 'de/bereue = lamento | fr/regrette = lamento | tr/Hiçbir = nenhuma | de/nichts = nada : não + algo'
  en: O inglês padrão nega uma vez só, por isso «don't» pede «anything», "qualquer coisa". "I regret nothing" é mais dramático.
  tr: «Pişman» é adjetivo, por isso se nega com «değil-», e não com terminação verbal. Como nós, fica-se arrependido "de" algo.
  es: «No» e «nada» não se anulam, como em português. Quando «nada» vem depois do verbo, os dois são obrigatórios.
  de: «Nichts» faz sozinho o trabalho de "não" e "nada". Sem o s final, "nicht" é só "não".
  fr: «Rien» toma o lugar de "pas", por isso os dois não aparecem juntos aqui. Édith Piaf tornou a frase famosa.
  it: «Mi pento» lamenta o que se fez; "rimpiango", o que se perdeu. «Niente» continua precisando de «non».
  pt: Negamos duas vezes, com «não» e «nada», sem que uma anule a outra. Inglês e alemão negam aqui uma vez só.
  ja: «何も» é "o que" mais "até". Junto com a negação «-ません», significa "nada".
music-calms:
  from: b1baf4
  labels: música | acalmar | me
  keywords: relaxar, tranquiliza, canção, estresse, calma
  glosses: the = a | ja/落ち着きます = acalmo-me
  en: «Calms» e «down» formam um só verbo, e um pronome como «me» tem de ficar entre os dois.
  tr: 'O verbo se constrói em etapas: «sakin-» (calmo), «-leş-» (ficar) e «-tir-» (fazer).'
  es: A música em geral exige o artigo «la». «Calma» aqui é o verbo, sem o a inicial de "acalma".
  de: «Beruhigt» vem de "ruhig", calmo. O prefixo «be-» faz disso algo que se causa em alguém.
  fr: «Apaise» vem de "paix", paz, como "apaziguar". O francês precisa de «la» mesmo falando de toda música.
  it: Com «la», pode ser a música em geral ou a que está tocando. «Musica» tem a tônica na primeira sílaba, mesmo sem acento.
  pt: No Brasil, «música» pode abrir a frase sem artigo, como em inglês e alemão. Espanhol, francês e italiano usam aqui o artigo.
  ja: Aqui a música não é o sujeito. O japonês diz "quando ouço música, me acalmo", com «と» para um resultado que sempre se segue.
nobody-understands:
  from: 658452
  labels: ninguém | não | entender | me
  keywords: incompreendido, compreende, frustrado, sozinho, desabafo
  en: «Nobody» carrega toda a negação, por isso não há "doesn't". Conta como singular, daí o «-s».
  tr: «Kimse» também pode ser "alguém". Aqui vale por "ninguém", junto com a negação «-mı-» no verbo.
  es: 'Antes do verbo, «nadie» dispensa o "no". Depois do verbo, precisa do "no": "no me entiende nadie".'
  de: «Niemand» é o negativo de "jemand", alguém. Na conversa, "keiner" é igualmente comum.
  fr: «Personne» com «ne» significa "ninguém" e não leva "pas". Com artigo, "une personne" é uma pessoa.
  it: '«Nessuno» no início já nega o bastante. No fim, precisa de "non": "non mi capisce nessuno".'
  pt: No início, «ninguém» nega sozinho. Francês, turco e japonês ainda precisam negar o verbo.
  ja: «誰も» precisa da negação «-ない» para significar "ninguém". «くれ-» acrescenta a mágoa de uma gentileza que ninguém lhe faz.
hope-she-comes:
  from: 314899
  labels: eu | esperar | que | ela | vir
  keywords: tomara, esperança, aparecer, chegar, oxalá
  glosses: it:comes = venha | en/hope = espero | de/hoffe = espero | fr/espère = espero
  en: Depois de «hope», o presente pode apontar para o futuro, sem subjuntivo. O "that", nosso "que", costuma ser omitido.
  tr: «Umarım» abre a frase como o nosso "tomara". «Gelir» não tem terminação de pessoa e pode ser "ele vem" ou "ela vem".
  es: A esperança pede o subjuntivo, por isso "viene" vira «venga». Acrescente "ella" se não estiver claro de quem se fala.
  de: A fala costuma pular o "dass", que, mas a vírgula fica. «Kommt» mostra que «sie» é "ela", e não "eles".
  fr: 'Ao contrário do nosso "espero que", «espère» aqui não pede subjuntivo. «Viendra» está no futuro: "virá".'
  it: «Spero che» pede o subjuntivo «venga». A forma é igual para eu, tu, ele e ela; na dúvida, acrescente "lei".
  pt: «Espero» serve para aguardar e para ter esperança, que o inglês separa. E pede o subjuntivo, «venha», onde o francês usa o futuro.
  ja: Não se usa o verbo esperar. Diz-se "se ela vier, é bom", e «な» faz disso um desejo dito meio para si mesmo.
so-sorry:
  from: e6fd85
  labels: eu | estar | tão | pesaroso
  keywords: desculpa, perdão, lamento, foi mal, pêsames
  glosses: does = faz | pt:feel = sentir | ja/ごめん = desculpa | fr/désolée = desolada
  en: As mesmas palavras pedem desculpa pelo que você fez e mostram solidariedade por uma má notícia que não é culpa sua.
  tr: «Üzgünüm» é, literalmente, "estou triste". Para pedir perdão abertamente, diga "özür dilerim".
  es: É o nosso "sinto muito" com um «lo» a mais. Esse «lo» representa o que aconteceu.
  de: 'O que aconteceu "me causa pesar": «es» é o sujeito, e quem fala aparece em «mir», "a mim".'
  fr: «Désolée» é o "desculpe" de todo dia, bem mais leve que "desolada". Um homem escreve "désolé", que soa igual.
  it: Literalmente, o que aconteceu "me desagrada". Aqui «dispiace» expressa pesar ou solidariedade, e não que quem fala não gosta de algo.
  pt: «Sinto muito» não diz o que se sente, enquanto o espanhol põe aqui um objeto. E costumamos reservar a frase para o que é sério, ao contrário do "sorry" inglês.
  ja: «ごめん» pede desculpa; não é o "sinto muito" dos pêsames. «ね» suaviza a frase. A um desconhecido, diga "sumimasen".
crying-because-happy:
  from: a1dbf5
  labels: eu (chorar) | chorar | porque | eu (feliz) | estar | feliz
  keywords: lágrimas, alegria, emocionado, emoção, felicidade
  glosses: "en/I'm = eu-estou : eu + estar | pt/Estou = Estou : estar + eu | de/weine = choro | fr/pleure = choro | de/bin = estou | fr/suis = estou | ja/の = é-que"
  en: «Because» abre o motivo, que mantém a ordem de uma afirmação comum. O motivo também poderia vir primeiro.
  tr: O motivo vem primeiro, e «için» o fecha. Lê-se "por meu ser feliz, estou chorando".
  es: «Porque» é junto e sem acento, como o nosso. O da pergunta são duas palavras, "por qué".
  de: «Weil» manda o verbo «bin» para o fim da oração, e aqui a vírgula antes de «weil» é obrigatória.
  fr: «Parce que» se escreve em duas palavras, mas funciona como uma, e a ordem depois não muda. Um homem diz "heureux".
  it: «Perché» aqui dá o motivo, e a mesma palavra faz a pergunta. Cada verbo mostra sozinho o "eu".
  pt: «Porque» abre o motivo, que vem depois do fato. Em turco e em japonês, o motivo vem antes, e o conectivo o fecha.
  ja: O motivo vem primeiro, com «から», "porque", no fim. O «の» final oferece a frase como explicação.
