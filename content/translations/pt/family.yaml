have-children:
  from: 0d2da4
  labels: você | ter | filhos
  keywords: crianças, filho, filha, pai, mãe, miúdos
  glosses: do = aux. | some = uns | it/Ha = tem | de/Haben = tem | fr/Avez = tem
  en: «Do» só sinaliza a pergunta. «Children» serve para filhos e para crianças.
  tr: O turco não tem um verbo "ter" de uso diário, então pergunta se o seu filho existe. O singular vale por qualquer número.
  es: «Hijos» inclui as filhas, de qualquer idade, como "filhos". "Niños" são crianças, sejam de quem forem.
  de: Para perguntar, basta pôr «haben» no início. «Kinder» serve para filhos e crianças.
  fr: 'Aqui o substantivo não fica sozinho: leva «des». «Enfants» são crianças e também filhos de qualquer idade.'
  it: «Figli» são filhos e filhas, mesmo adultos. O cortês «ha» é a forma de "ele tem", como em "o senhor tem".
  pt: Separamos «filhos» de "crianças", como espanhol e italiano. Inglês, alemão e francês usam aqui uma palavra que serve para os dois.
  ja: Você pergunta se existem filhos. «お子さん» é só para os dos outros, então faz o papel de "seus".
my-wife:
  from: c4eaca
  labels: esta | ser | minha | esposa
  keywords: mulher, apresentar, cônjuge, companheira, casado
  glosses: 'my = minha | tr/eşim = cônjuge-meu : cônjuge + meu'
  en: A apresentação começa com «this», que não tem gênero, e não com "she".
  tr: «Eşim» é "meu cônjuge", para esposa ou marido. "Karım" é só "minha mulher" e é menos formal.
  es: A Espanha diz muito "mi mujer". O plural de «esposa» também significa "algemas".
  de: «Frau» é mulher, e «meine» dá o sentido de esposa, como em "minha mulher". O neutro «das» apresenta qualquer pessoa.
  fr: «Voici», de "veja aqui", faz o papel de "esta é". «Femme» é mulher nos dois sentidos.
  it: «Mia» costuma precisar de "la" antes, mas perde o artigo com um parente próximo no singular.
  pt: «Esta», «a» e «minha» marcam o feminino três vezes; o inglês, nenhuma. E, destas oito frases, só a nossa tem artigo.
  ja: «妻» é a palavra para a própria esposa, por isso dispensa "minha". A dos outros é "okusan".
two-sisters:
  from: 9bd22c
  labels: eu | ter | duas | irmãs
  keywords: irmãos, irmã, família, quantos, mana
  glosses: sibling-my = irmã-minha | sibling = irmã | my = minha | it/Ho = tenho | en/have = tenho | de/habe = tenho | fr/ai = tenho | ja/いる = existem
  en: '«Sisters» nada diz sobre a idade. E "brothers" não inclui as irmãs: irmãos dos dois sexos são "siblings".'
  tr: Irmã é um "irmão menina", e o substantivo fica no singular depois de «iki». A irmã mais velha é "abla".
  es: O «-as» diz que as duas são mulheres, mas o número não tem feminino. "Dos hermanos" podem ser dois homens ou um irmão e uma irmã.
  de: «Schwestern» forma o plural com «-n». Para irmãos e irmãs juntos, a palavra comum é "Geschwister".
  fr: Em «sœurs», as letras "o" e "e" se unem em um sinal só. O s do plural é mudo, então só «deux» diz ao ouvido quantas são.
  it: O singular "sorella" faz o plural trocando a última vogal por «-e», e não com s.
  pt: Destas oito frases, só a nossa põe o número no feminino, «duas». Nas outras, o número é igual para irmãs e irmãos.
  ja: O japonês normalmente diz de que tipo. «姉» é a irmã mais velha, e a mais nova é "imōto". «二人» só conta pessoas.
not-married:
  from: 57ef37
  labels: eu | ser | não | casada
  keywords: solteiro, solteira, estado civil, marido, casado
  glosses: 'en:I-am = eu-sou | it:I-am = sou | am = sou | be = estar | es/estoy = estou : estar + eu'
  en: «Not» vem logo depois de "am". Aqui o verbo "be" dispensa o auxiliar "do" na negação.
  tr: «Evli» é, literalmente, "com casa". Adjetivos se negam com «değil-», que recebe a terminação de "eu".
  es: O espanhol costuma dizer «estoy» «casada», embora também se ouça "soy". Um homem diz "casado".
  de: «Verheiratet» é o estado, e "geheiratet" relata o casamento. No formulário, solteiro é "ledig".
  fr: Um homem escreve "marié", com o mesmo som. Como substantivo, "la mariée" é a noiva.
  it: «Sposata» é parente de "esposa". Um homem diz "sposato".
  pt: Para o estado civil preferimos «sou», e o espanhol, "estou". O nosso "casada" vem de "casa", a mesma imagem do turco.
  ja: «-ていません» nega um estado presente. Sem «-てい-», a frase seria "não vou me casar".
live-with-parents:
  from: 8a9a1e
  labels: eu | morar | com | meus | pais
  keywords: casa, mãe, pai, família, vivo
  glosses: 'my = meus | the = os | at = junto-a | en/live = moro | de/wohne = moro | fr/habite = moro | tr/Ailemle = família-minha-com : família + minha + com'
  en: «Parents» são os pais, e não os parentes. O simples «live» mostra algo estável; "I'm living" sugere que é temporário.
  tr: Diz-se "minha família" para os pais. Tanto «-m-» (minha) quanto «-le» (com) são terminações do substantivo.
  es: 'Como em português, o plural de "pai" inclui a mãe: "padres" não são sacerdotes aqui. Na América Latina, "mis papás" é igualmente comum.'
  de: «Bei» diz que a casa é dos pais. "Mit" sugeriria uma moradia dividida entre iguais.
  fr: «Chez» põe "na casa de" em uma palavrinha só.
  it: Na fala, «genitori» muitas vezes cai, pois «i miei», "os meus", já quer dizer os pais.
  pt: «Pais» é só o plural de "pai", como em espanhol. Inglês, alemão, francês e italiano têm uma palavra à parte para o casal.
  ja: «と», "com", vem depois do substantivo. «両親» se escreve "ambos" mais "genitor".
daughter-five:
  from: ea77df
  labels: minha | filha | ser | cinco | anos
  keywords: idade, criança, menina, filhinha, aninhos
  glosses: my = minha
  en: Em inglês a menina "é" cinco, e o número sozinho dá a idade. Se você acrescentar "years", tem de acrescentar "old".
  tr: A menina está "na idade cinco". «Yaş-» conta anos de vida; os do calendário são "yıl".
  es: A idade se tem, como em português. Não tire o til de «años», pois sem ele a palavra é "ânus".
  de: Em alemão você "é" a sua idade, e "Jahre alt", anos de idade, pode ser omitido.
  fr: Ela tem cinco anos, e «ans» não pode cair. «Fille» é "menina" e, com o possessivo, "filha".
  it: Os anos se têm, com «ha». Segure o n duplo de «anni», porque com um n só a palavra é "ânus".
  pt: Para nós a idade é algo que se «tem», como em espanhol, francês e italiano. Em inglês e alemão, a menina "é" cinco.
  ja: «-歳» é um contador só de idade. O simples «娘» é aqui "minha filha"; a dos outros leva "-san".
look-like-father:
  from: 474124
  labels: você | parecer-se | com | seu | pai
  keywords: parecido, a cara do pai, puxou, semelhante, igual
  glosses: 'look = parece | like = como | tr/Babana = pai-seu-a : pai + seu + a | es/a = a | fr/à = a | it/a = a | ja/に = a | de/deinem = ao-seu | fr/ressembles = assemelha-se'
  en: «Look like» fala só da aparência. "You take after your father", você puxou ao seu pai, inclui o caráter.
  tr: Em turco se parece "a" alguém. Em «babana», as duas últimas letras significam "seu" e "a".
  es: «Pareces» sozinho é "você parece". O reflexivo «te» e o «a», onde dizemos "com", dão a ideia de semelhança.
  de: «Siehst» e «ähnlich» envolvem o pai. O dativo «deinem» faz o papel do nosso "com".
  fr: «Ressembles» pede «à», e não "avec", e dispensa o nosso "se".
  it: «Assomigli» vale para aparência e caráter. Para uma cópia perfeita, diga "sei tutto tuo padre", você é todo seu pai.
  pt: Dizemos parecer-se "com" alguém. Espanhol, francês, italiano e turco dizem aqui "a" alguém.
  ja: A semelhança é um estado duradouro, por isso o verbo leva «-てる». Até o pai de um amigo íntimo ganha «お-» e «-さん».
brother-taller:
  from: 5e6808
  labels: meu | irmão | ser | mais alto | que | eu
  keywords: altura, comparar, comparação, maior, baixo, estatura
  glosses: en:me = mim | fr:me = mim | it:me = mim | ja:me = eu
  en: Adjetivos curtos se comparam com «-er». «Than me», "que mim", é o inglês de todo dia; "than I" é formal.
  tr: O irmão é "alto de mim", e «-den» sozinho faz a comparação. «Abim» é o irmão mais velho, e "kardeşim", o mais novo.
  es: 'Tudo como em português: «más» compara, e depois de «que» vem «yo», e não "mí".'
  de: '"Groß" é grande e também alto. Em «größer», ganha trema junto com «-er».'
  fr: Depois do verbo, «grand» fala de altura. Antes do substantivo, como em "mon grand frère", significa mais velho.
  it: Antes de pronome, o "que" é «di». "Più grande" em geral diria que ele é mais velho.
  pt: Depois de «que» usamos "eu", como espanhol e alemão. Inglês, francês e italiano usam aqui a forma de "mim".
  ja: O adjetivo não muda, então «より» compara sozinho. «兄» é o irmão mais velho; o mais novo é "otōto".
only-child:
  from: dc57ce
  labels: eu | ser | único | filho
  keywords: filho único, sem irmãos, família, irmãos, sozinha
  glosses: en:I-am = eu-sou | I-am = sou | am = sou | es/única = única | fr/unique = única | it/unica = única
  en: «Only» costuma vir depois de "the" ou "my", mas esta expressão leva «an». Não mostra o gênero e continua valendo para adultos.
  tr: A terminação «-um» aqui é "sou", mas também significa "meu". As mesmas duas palavras podem ser "meu filho único".
  es: É a nossa expressão, também sem artigo. Um homem diz "hijo único".
  de: «Einzel-» é o "individual" de "Einzelzimmer", quarto de solteiro. Como as profissões, a palavra dispensa artigo.
  fr: «Unique» é "única", como em português. Um homem diz "fils unique".
  it: «Figlia unica» não tem irmãos; "l'unica figlia" pode ter irmãos homens. Um homem diz "figlio unico".
  pt: As duas palavras revelam que fala uma mulher. Inglês, alemão, turco e japonês dizem só "criança única", sem gênero.
  ja: «一人» é "uma pessoa" ou "sozinho". «-っ子» nomeia um tipo de filho, como em "suekko", o caçula.
expecting-baby:
  from: 54f36c
  labels: nós | esperar | um | bebê
  keywords: grávida, gravidez, neném, nascimento, filho
  glosses: "pt:are = estar | en/We're = estamos : nós + estar | es/Estamos = estamos : estar + nós | de/erwarten = esperamos"
  en: '«We''re expecting» já basta: sem objeto, todos entendem que é um bebê. "Waiting" seria só aguardar.'
  tr: O substantivo puro fica logo antes do verbo, sem "um". A terminação «-uz» faz disso notícia dos dois pais.
  es: «Esperando» serve aqui como o nosso. Ponha a tônica no fim de «bebé», pois "bebe" é do verbo beber.
  de: O prefixo «er-» transforma "warten", aguardar, em esperar algo previsto. Também é comum "wir bekommen ein Baby", vamos ganhar um.
  fr: Como nós, o francês usa o mesmo verbo de esperar o ônibus. O s de «nous» se liga ao verbo com som de z.
  it: O masculino «bambino» vale para os dois sexos até que se saiba. Para uma menina, diga "una bambina".
  pt: O mesmo verbo espera o «bebê» e o ônibus, enquanto inglês e alemão têm dois. Portugal escreve "bebé", como o espanhol.
  ja: Os pais nem são citados. Um bebê está previsto para nascer, com «予定», a palavra para qualquer plano ou agenda.
husband-cooks:
  from: f46a6b
  labels: meu | marido | cozinhar | bem
  keywords: esposo, cozinheiro, comida, companheiro, cozinhar
  en: 'O adjetivo "good" vira «well» para descrever um verbo. O inglês também gosta de um substantivo aqui: "he''s a good cook".'
  tr: Cozinhar é fazer comida. A terminação «-ar» marca hábito ou habilidade, e não o que ele faz agora.
  es: «Cocina» é o verbo e o cômodo, como "cozinha". Na Espanha, "marido" é mais usual que «esposo».
  de: O marido é simplesmente "meu homem". «Gut» serve para "bom" e "bem".
  fr: «Cuisine» aqui é verbo, embora também seja a cozinha. "Cuire" é o que a comida faz na panela.
  it: Ele cozinha «bene», bem, mas o prato que resulta é "buono", bom.
  pt: «Cozinha» é verbo e cômodo, como em espanhol, francês e italiano. E separamos "bem" de "bom", o que alemão e turco não fazem aqui.
  ja: Quanto ao marido, a culinária é hábil. «は» põe o tema, e «が» marca aquilo em que ele é bom.
marry-in-june:
  from: c6f9e8
  labels: nós | casar | em | junho
  keywords: casamento, noivos, noivado, data, matrimônio
  glosses: "married = casados | one = a-gente | en/We're = estamos : nós + estar | de/heiraten = casamos"
  en: 'A forma em "-ing" serve para um futuro já combinado. «Getting» marca a mudança: casar é "ficar casado".'
  tr: «Evlen-» vem de «ev-», casa, exatamente como o nosso "casar".
  es: «Nos casamos» também é passado, então só o contexto diz se esse junho vem ou já foi.
  de: «Heiraten» dispensa o pronome reflexivo. Aqui o mês leva artigo, escondido em «im».
  fr: «On» é o nosso "a gente" e leva o verbo no singular. Sem «se», o verbo seria casar outra pessoa.
  it: Um plano firme vai no presente. Os meses costumam vir depois de «a» e com minúscula.
  pt: Marcamos o futuro com «vamos», onde espanhol, francês e italiano ficam aqui no presente. E, na fala, podemos tirar o «nos», pronome que essas três frases mantêm.
  ja: Os meses são numerados, então junho é «六月», mês seis. «んだ» dá o tom de quem conta uma novidade pessoal.
grandma-taught:
  from: f2a62f
  labels: minha | avó | ensinar | me | isto
  keywords: vovó, vó, aprendi, receita, tradição
  glosses: my = minha | de:taught = ensinado | fr:taught = ensinado | it:taught = ensinado
  en: «Taught» leva dois objetos seguidos, primeiro quem aprende e depois a lição, sem preposição.
  tr: «Anneanne-» é "mãe-mãe", e a mãe do pai é "babaanne". Logo antes do verbo, a palavra recebe a ênfase.
  es: «Enseñó» significa "ensinou" e "mostrou". Mude a tônica, e "enseño" é "eu ensino".
  de: O objeto «das» abre a frase, e o sujeito vem tarde. «Beigebracht» é bem mais comum na fala que "gelehrt".
  fr: «Appris» é "aprendido" e "ensinado", e «m'» mostra quem aprendeu. «Mamie» é vovó, e não mamãe.
  it: A avó é a novidade, por isso vem no fim. Antes de outro pronome, "mi" vira «me».
  pt: Só o timbre de uma vogal separa «avó» de "avô". E a palavra serve para os dois lados da família, que o turco distingue.
  ja: «教わった» significa "fui ensinado", então quem aprende é o sujeito oculto. Alongue o a, pois "obachan" é tia.
father-retired:
  from: 0cebd0
  labels: meu | pai | ser | aposentado
  keywords: aposentadoria, reformado, pensionista, parou de trabalhar, papai
  glosses: es:is = está | de:is = está | fr:is = está | it:is = está | the = a
  en: «Is retired» descreve a vida dele agora. Sem «is», a frase relata o dia em que ele se aposentou.
  tr: «Emekli» vem de «emek-», labuta. Nomeia quem já deu o seu suor.
  es: «Jubilado» é aposentado, e não o aluno que a faculdade desligou. O verbo usual é "estar".
  de: Ele está "em pensão". «Rente» é parente de "renda", mas é só a aposentadoria; aluguel é "Miete".
  fr: «Retraite» é a aposentadoria, o benefício que vem com ela e também um retiro.
  it: 'A aposentadoria é um lugar em que se está, e aposentar-se é ir para lá: "andare in pensione".'
  pt: Com «é», tratamos «aposentado» como profissão, enquanto o espanhol usa "está". Em Portugal, ele é "reformado".
  ja: Para os de fora, chama-se o próprio pai simplesmente de «父». Em casa, diz-se "otōsan".
how-met:
  from: 44b05a
  labels: como | vocês | dois | conhecer-se
  keywords: casal, namoro, história de amor, relacionamento, encontro
  glosses: 'each-other = se | have = têm | are = são | fr:met = conhecidos | it:met = conhecidos | ja:met = conheceram-se | how-doing = como | two-people = os-dois | it/siete = são : vocês + ser'
  en: «You» é igual no singular e no plural. «Two» é opcional e deixa claro que a pergunta é sobre os dois. O nosso "se" fica subentendido.
  tr: «Tanı-» é "conhecer", e «-ş-» acrescenta "um ao outro". A terminação «-nız» aqui é plural de verdade, e não cortesia.
  es: Neste passado, "conhecer" é ver pela primeira vez, como em português. A Espanha pergunta a amigos "¿cómo os conocisteis?".
  de: Conhecer-se é "aprender a conhecer". «Ihr» é o "vocês" para dois ou mais amigos.
  fr: Na fala informal, o interrogativo pode vir no fim. O primeiro «vous» é o casal, e o segundo é "se".
  it: «Vi» dá a ideia de reciprocidade, e verbos assim formam o passado com "ser". Para duas mulheres, diga "conosciute".
  pt: «Vocês» já mostra o plural, que o "you" inglês não marca; aqui o inglês acrescenta "two", dois, mas poderia omiti-lo. E «conheceram» dispensa auxiliar.
  ja: «二人», "duas pessoas", faz as vezes de "vocês". «知り合った» une "conhecer" a um verbo que acrescenta "um ao outro".
baby-sleeping:
  from: 55b3b3
  labels: o | bebê | dormir
  keywords: neném, soneca, silêncio, sono, criança, cochilo
  glosses: is = está
  en: Para o agora, o inglês precisa de «is» e «-ing», como nós. "The baby sleeps" descreveria um hábito.
  tr: Um sujeito sem marca se entende como "o" bebê. «Bebek» também é boneca.
  es: A vogal o de "dormir" vira u em «durmiendo». Uma menina é "la bebé".
  de: «Baby» é neutro, seja menino, seja menina. O verbo "schlafen" ganha trema em «schläft».
  fr: «Bébé» costuma ser masculino mesmo para menina. A palavra «dort» vale por "dorme" e "está dormindo".
  it: Antes do gerúndio vem «sta», e não "è". «Bambino» serve até uns dez anos.
  pt: Marcamos o agora com «está» e o gerúndio, como inglês, espanhol e italiano. Alemão e francês dizem só "dorme".
  ja: «赤ちゃん» é "vermelho" mais o carinhoso «-ちゃん», pela cor da pele do recém-nascido.
family-big:
  from: 5e226f
  labels: nossa | família | ser | grande
  keywords: numerosa, parentes, muitos, irmãos, enorme
  glosses: our = nossa | the = a | crowded = lotada
  en: «Big» conta os membros, e não o tamanho deles. Na Grã-Bretanha, «family» também pode levar o verbo no plural.
  tr: Uma família com muitos membros é «kalabalık», lotada, como uma rua movimentada.
  es: «Grande» aqui fala de tamanho. Antes do substantivo, encurta-se para "gran" e tende a significar "ótima".
  de: «Unsere» leva terminação feminina por causa de «Familie», mas «groß» não leva nenhuma, porque é predicativo.
  fr: «Grande» pode incluir todos os primos. "Famille nombreuse" é a que tem três filhos ou mais.
  it: Uma família grande é "numerosa". Palavras como "madre" perdem o artigo antes do possessivo, mas «famiglia» o mantém.
  pt: «Nossa» concorda com «família», o que o francês e o inglês não mostram aqui. E dispensa o artigo que o italiano usa aqui.
  ja: «うち», casa, vale por "nós". "Grande" é o prefixo «大-», então a frase diz que somos uma família grande.
who-is-oldest:
  from: c53b0f
  labels: quem | ser | o | mais | velho
  keywords: primogênito, idade, irmãos, caçula, maior
  en: A terminação «-est» significa "o mais". Dentro da família também se ouve "eldest".
  tr: O mais velho é o maior. «En» põe o adjetivo no superlativo, e o «-ü» final acrescenta "deles".
  es: «Mayor» aqui é "mais velho", e não maior de tamanho, e «el» faz o superlativo. Entre irmãs, pergunte por "la mayor".
  de: O adjetivo "alt" ganha trema, e maiúscula por servir de substantivo. Entre irmãs, use "die" em vez de «der».
  fr: O francês tem um substantivo comum para o primogênito, «aîné». O caçula também tem o seu, "benjamin".
  it: Entre irmãos, «grande» fala de idade. «Più» é "mais", e o artigo antes dele faz o superlativo.
  pt: Dizemos «mais velho» até de uma criança, como inglês e alemão. Espanhol, italiano e turco dizem aqui "o maior".
  ja: Os irmãos se ordenam de cima para baixo, então o mais velho é o "número um acima".
grandfather-died:
  from: 1bf639
  labels: meu | avô | falecer
  keywords: morreu, morte, vovô, luto, velório, falecimento
  glosses: did = fez
  en: «Passed away» é o jeito delicado de dizer "morreu". Cuidado, pois "passed out" significa "desmaiou".
  tr: «Vefat», do árabe, é mais respeitoso que "öldü", morreu. A resposta é "başınız sağ olsun".
  es: «Falleció» se usa sobretudo para pessoas e é mais respeitoso que "murió", como o nosso "faleceu".
  de: «Verstorben» é um "gestorben" mais solene. Como mudança de estado, forma o passado com «ist».
  fr: «Est décédé» é um passado formado com "ser". É mais discreto que "est mort".
  it: O delicado «è mancato» usa o verbo faltar, o mesmo de "mi manchi", "você me faz falta".
  pt: «Faleceu» suaviza "morreu" com uma antiga ideia de faltar, a mesma do espanhol e do italiano. O inglês diz que ele "passou".
  ja: O verbo soa igual a "sumir" e evita o direto "shinu", morrer. «祖父» é como você se refere ao próprio avô.
they-divorced:
  from: 303d93
  labels: eles | divorciar-se | o | passado | ano
  keywords: divórcio, separaram, separação, casamento, ex, terminaram
  glosses: got = ficaram | en:divorced = divorciados | became = foram | parted = divorciados | fr:have = têm
  en: «Last year» não leva artigo nem preposição. "In the last year" seriam os últimos doze meses.
  tr: O verbo vem de «boş-», vazio ou livre. «-lar», a terminação de plural dos substantivos, aqui significa "eles".
  es: O casal se divorcia com «se», como em português. "O ano passado" leva artigo, mas não preposição.
  de: Quem divorcia é o tribunal, então o casal "foi separado". Também é comum "sich scheiden lassen", mandar separar-se.
  fr: Em francês, "se marier", casar-se, é reflexivo, mas "divorcer" não. Aqui, depois do substantivo, «dernier» é "passado", e não "último".
  it: «Hanno» e «anno» soam exatamente igual. Só o h mudo distingue "eles têm" de "ano".
  pt: Destas oito frases, só a nossa põe uma preposição antes de "ano passado". E «eles» se divorciam com "se", que francês e italiano dispensam.
  ja: O casal é «二人», os dois, em vez de "eles". «離婚» se escreve "separar" mais "casamento".
pick-up-kids:
  from: 7d4d19
  labels: eu | buscar | as | crianças
  keywords: filhos, pegar, escola, creche, apanhar
  glosses: fr:go = vou | it:go = vou | es/recojo = busco | ja/行く = vou | es/los = os | de/die = os | fr/les = os | it/i = os
  en: 'Ninguém é levantado. «Up» também pode vir depois de «the kids», e tem de vir depois de pronome: "pick them up".'
  tr: '«Ben» logo antes do verbo dá ênfase: "quem vai sou eu". O tempo de «alırım» é o das ofertas.'
  es: 'O presente faz a oferta, e «yo» dá ênfase: "deixa que eu busco". Pessoas como objeto levam «a».'
  de: O verbo "abholen" se divide, e «ab» espera até o fim da frase.
  fr: «Chercher» sozinho é procurar. Depois de "ir", é buscar, e ninguém está perdido.
  it: Buscar é "ir pegar". Pôr «io» depois do verbo diz "deixa comigo".
  pt: Aqui «busco» é ir pegar alguém; em espanhol, "busco" costuma ser "procuro". E «crianças» é feminino mesmo que sejam só meninos.
  ja: Buscar as crianças é "ir ao encontro" delas. Diz-se «私が» porque o que importa é quem vai.
have-boyfriend:
  from: 507fe6
  labels: você | ter | um | namorado
  keywords: namorada, namora, solteira, relacionamento, comprometida
  glosses: do = aux. | it/Hai = tem | de/Hast = tem | fr/as = tem
  en: «Boyfriend» é o namorado, de qualquer idade. Um amigo homem é só "friend".
  tr: Um "amigo homem" se entende como namorado. "Sevgilin var mı?" pergunta o mesmo sem citar o gênero.
  es: «Novio» é o namorado, mesmo sem noivado, e também o noivo no casamento. Como em português, vem sem artigo.
  de: «Freund» é amigo e também namorado. Nesta pergunta, costuma-se entender "namorado".
  fr: «Copain» é um amigo, mas nesta pergunta costuma ser o namorado. Entre amigos, basta subir a voz para perguntar.
  it: «Ragazzo» é "rapaz" e, nesta pergunta, "namorado". Também se usa "fidanzato", com ou sem noivado.
  pt: Temos uma palavra própria, «namorado», com "amor" dentro. Alemão, francês, italiano e turco usam aqui "amigo" ou "rapaz".
  ja: Bastam duas palavras e a voz subindo. «彼氏» vem de «彼», "ele", que sozinho já pode ser namorado.
visit-aunt:
  from: 06894f
  labels: nós | visitar | minha | tia
  keywords: parentes, titia, visita, ver, família
  glosses: "my = minha | one = a-gente | pays = presta | en/We're = estamos : nós + estar | tr/ziyaret = visita | fr/visite = visita | de/besuchen = visitamos | ja/行く = vamos"
  en: Pode estar acontecendo agora ou ser um plano. Uma palavra só, «aunt», serve aos dois lados da família, como "tia".
  tr: «Teyze-» é a irmã da mãe. A irmã do pai é "hala", e a mulher do tio é "yenge".
  es: O primeiro «a» pertence a "vamos a". O segundo marca uma pessoa como objeto, e um museu não o levaria.
  de: O prefixo «be-» transforma "suchen", procurar, em visitar. Para pontos turísticos, há "besichtigen".
  fr: A uma pessoa se "presta visita", com «rend visite à». O verbo "visiter" é para lugares.
  it: Visitar alguém é "ir achá-lo". "Visitare" uma pessoa é o que o médico faz.
  pt: Não há preposição depois de «vamos» nem antes de "minha" «tia», onde o espanhol põe dois "a". E o nosso verbo serve para pessoas e lugares.
  ja: O primeiro «に» marca a pessoa visitada, e o segundo, a finalidade da ida. «おば» sem "-san" é a tia de quem fala.
sons-twins:
  from: 64af24
  labels: nossos | filhos | ser | gêmeos
  keywords: meninos, crianças, idênticos, irmãos, gêmeas
  glosses: our = nossos | are = são | the = os
  en: «Twins» é parente de "two", dois. Não diz se são idênticos.
  tr: «İkiz» vem de «iki-», dois, e aqui dispensa o plural. Trigêmeos são "üçüz", de "üç", três.
  es: «Gemelos» costumam ser os idênticos; os fraternos são "mellizos". «Son» é "são".
  de: «Zwillinge» é parente de "zwei", dois, e trigêmeos são "Drillinge". "Sohn" ganha trema no plural.
  fr: «Fils» é igual para um filho ou vários, com l mudo. Gêmeas são "jumelles", como os binóculos.
  it: Um filho é "nostro figlio", mas no plural o artigo «i» volta. «Gemelli» também é o signo de Gêmeos.
  pt: Os nossos «filhos» «gêmeos» poderiam ser um menino e uma menina. Em inglês, alemão e francês, a frase garante que são dois meninos.
  ja: Os substantivos não costumam marcar o plural, mas «-たち» marca um grupo de pessoas. «双子» se escreve "par" mais "criança".
listen-to-mom:
  from: 9e4618
  labels: escutar | a (preposição) | sua | mãe
  keywords: obedeça, mamãe, ouça, comporte-se, obedecer
  glosses: your = sua | the = a | tr/dinle = escute | en/Listen = escute | de/Hör = escute | fr/Écoute = escute | it/Ascolta = escute | ja/聞いて = escute
  en: «Listen to» aqui é "faça o que ela diz", e o verbo pede "to" antes da pessoa. Os britânicos dizem "mum" em vez de «mom».
  tr: Uma única letra, «-n-», é "sua". A mãe é objeto direto, sem preposição, como em português.
  es: «Hazle caso» é escutar no sentido de obedecer. «-le» antecipa «tu mamá», que assim aparece duas vezes.
  de: Com uma pessoa depois, «hör auf» significa "dê ouvidos a". Sozinho, significa "pare com isso".
  fr: «Écoute» se liga direto ao objeto, como "escuta". No imperativo, perde o s de "tu écoutes".
  it: Dentro da família ela é «la mamma», a mamãe, e ninguém precisa dizer de quem.
  pt: Misturamos «escuta», imperativo de "tu", com «sua», de "você". Em espanhol, alemão e francês, verbo e possessivo ficam aqui na mesma pessoa.
  ja: Literalmente, "escute as coisas que a mamãe diz". «言うことを聞いて» é o jeito fixo de pedir que uma criança obedeça.
get-along:
  from: 559c31
  labels: nós | dar-se | bem
  keywords: entender-se, relação, próximos, amizade, convivência
  glosses: one = a-gente | understand = entendemos | es:each-other = nos | de:each-other = nos | fr:each-other = se
  en: Nem «get» nem «along», sozinhos, dão pista do sentido. Os britânicos dizem "get on".
  tr: «Anla-» é "entender", e «-ş-» torna isso mútuo, então dar-se bem é entender-se.
  es: Literalmente, "nos levamos bem". Para o contrário, troque «bien» por "mal".
  de: Literalmente, "nós nos entendemos bem", mas é questão de afinidade, e não de idioma.
  fr: Literalmente, "a gente se ouve bem". O verbo já significou "entender", sentido que sobrevive em "entente".
  it: Literalmente, "vamos de acordo", o que já dispensa o "bem". Com "siamo", seria "concordamos" em algo.
  pt: Nós nos "damos" bem; o espanhol usa "levar-se", o francês, "ouvir-se", e o alemão, "entender-se". «A gente» pede o singular, como o "on" francês.
  ja: «仲» é como andam as coisas entre as pessoas, e aqui está bom. Amigos íntimos são "nakayoshi".
uncles-car:
  from: e84596
  labels: aquele | ser | o | meu | tio | carro
  keywords: de quem, dono, pertence, automóvel, parente
  glosses: fr/la = a | it/l' = a
  en: O primeiro «-'s» é a contração de "is". O segundo marca o dono, que vem antes da coisa, e não deixa lugar para o artigo.
  tr: Dono e coisa são ambos marcados, com «-ın» e «-sı». «Amca-» é o irmão do pai; o da mãe é "dayı".
  es: A coisa vem primeiro, e o dono, depois de «de», sem artigo. Na Espanha, «carro» é carroça, e o automóvel é "coche".
  de: A fala prefere «von» ao genitivo "meines Onkels". O primeiro «das» é "aquele", e o segundo é o artigo.
  fr: Como em português, o dono vem depois de «de». Em francês, "car" é o ônibus de viagem.
  it: «Auto» termina em o, mas é feminino, por ser a forma curta de "automobile". Por isso leva «quella».
  pt: «Aquele» está longe dos dois, como no japonês. E, destas oito frases, só a nossa põe artigo antes de "meu tio", escondido em «do».
  ja: «の» é o nosso "de", mas com o dono primeiro. «あれ» aponta algo longe dos dois, como "aquele".
became-grandmother:
  from: 57c91d
  labels: eu | tornar-se | avó
  keywords: vovó, neto, neta, avô, nascimento, tornei-me
  glosses: "became = tornei-me | a = uma | am = sou | father's-mother = mãe-do-pai | turn = converter | into = em | it/Sono = sou : eu + ser | de/geworden = tornada | fr/devenue = tornada | it/diventata = tornada"
  en: Aqui o inglês põe o artigo «a» antes de "avó". Cada geração a mais acrescenta um "great", como em "great-grandmother", bisavó.
  tr: «Babaanne», mãe do pai, mostra que o bebê é do filho de quem fala. Se fosse da filha, seria "anneanne".
  es: O espanhol não tem um verbo único para "virar", e aqui diz "me converti em". Um homem diz "abuelo".
  de: «Oma» é usual até com desconhecidos, e um homem vira "Opa". «Bin» e «geworden» cercam o novo papel.
  fr: «Devenue» leva o e do feminino, mas o «grand» de «grand-mère» não. Um homem é "devenu grand-père".
  it: Com «sono», o particípio concorda com quem fala. Um homem diz "sono diventato nonno".
  pt: «Virei» usa o verbo de dar a volta para a mudança, sem pronome nem preposição. O espanhol usa aqui os dois.
  ja: «に» marca aquilo em que alguém se transforma. Muitas diriam "mago ga umaremashita", nasceu um neto.
cousin-abroad:
  from: 4abb0c
  labels: meu | primo | estudar | no exterior
  keywords: intercâmbio, estrangeiro, faculdade, fora do país, prima
  en: «Cousin» não revela o gênero. «Abroad» dispensa preposição e artigo.
  tr: «Okuyor» também significa "está lendo". No exterior é «yurt dışında», fora da pátria.
  es: No exterior é "no estrangeiro", e «extranjero» também é a pessoa. A prima é "prima", como em português.
  de: «Studiert» diz que ele está na universidade. «Cousin» se pronuncia à francesa, e a prima é "Cousine".
  fr: «Étranger» é o desconhecido, o estrangeiro e tudo o que fica fora do país. A prima é "cousine".
  it: «All'estero» serve para estar no exterior e para ir para lá. A prima é "cugina".
  pt: Para nós o resto do mundo é o «exterior». Espanhol e francês dizem "o estrangeiro", como Portugal.
  ja: «留学» é uma palavra só para estudar fora, por isso dispensa "no exterior".
never-argue:
  from: 51bb7c
  labels: eles | nunca | brigar
  keywords: discutem, briga, discussão, casal, desentendimento
  glosses: each-other = se | en/argue = brigam | de/streiten = brigam | fr/disputent = brigam
  en: «Never» vem antes do verbo e nega sozinho, por isso não há "don't". «Argue» é discutir, além de argumentar.
  tr: Aqui «hiç» significa "nunca", junto com o verbo negativo. «-mez-» é a negação dos hábitos.
  es: «Discuten» costuma ser bate-boca, como o nosso "discutem". Com «nunca» na frente, não é preciso "no".
  de: «Nie» segue o verbo, que aqui tem de vir em segundo lugar. Muitos acrescentam "sich", um com o outro.
  fr: «Jamais» toma o lugar de "pas" como parceiro de «ne». O «-ent» de «disputent» é mudo.
  it: «Non» e «mai» formam juntos uma negação só. «Litigano» é parente de "litígio", mas sem advogados.
  pt: «Brigam» vai do bate-boca ao soco, que o inglês separa. E o nosso "nunca" nega sozinho, sem o reforço do francês e do italiano.
  ja: «全然» e a negação «-ない» somam "nem um pouco". «あの二人», aqueles dois, é mais natural que um pronome.
marry-me:
  from: 51a1b0
  labels: querer | você | casar | com | mim
  keywords: pedido de casamento, noivado, aliança, casamento, amor
  glosses: will = quer | de/Willst = quer | fr/Veux = quer
  en: «Will» guarda aqui o antigo sentido de querer. «Marry» se liga direto à pessoa, sem "com".
  tr: Casa-se "com" alguém, como em português. «-ir» seguido de «misin» faz um pedido, por isso dispensa o verbo querer.
  es: Neste sentido, o verbo leva pronome reflexivo. "Con" e "mí" se fundem em «conmigo», com n.
  de: «Willst» pergunta o que você quer, e não o futuro. A resposta no altar é "ja, ich will".
  fr: «Épouser» leva objeto direto, ao contrário do cotidiano "se marier avec". A inversão «veux-tu» combina com o momento solene.
  it: «Mi» pertence a «sposare», mas pode saltar para antes dos dois verbos. "Vuoi sposarmi?" é igualmente bom.
  pt: «Comigo» funde preposição e pronome, como em espanhol. Em inglês, alemão, francês e italiano, o verbo «casar» vem aqui sem "com".
  ja: «くれる» pede o ato como uma gentileza a quem fala, o que deixa claros o "você" e o "comigo".
brother-who-lives-here:
  from: 0c6c3c
  labels: eu | ter | irmão | que | morar | aqui
  keywords: parente, família, vive, morador, visita
  glosses: it/Ho = tenho | en/have = tenho | de/habe = tenho | fr/ai = tenho
  en: A oração descritiva segue «brother». «Who» a abre e é também o sujeito de «lives», por isso não pode ser omitido.
  tr: A oração descritiva vem antes do substantivo. A terminação «-yan» faz o papel de "que".
  es: «Que» abre a oração descritiva, para pessoas e coisas, como o nosso. "Quien" não pode substituí-lo aqui.
  de: «Der» aqui é "que", masculino por causa de «Bruder». Sua oração pede vírgula e manda o verbo «wohnt» para o fim.
  fr: «Qui» é o sujeito da oração descritiva, para pessoas e coisas. Ao contrário de "que", mantém a vogal antes de «habite».
  it: «Che» abre a oração descritiva e nunca muda com gênero ou número. O "quem" das perguntas é outra palavra, "chi".
  pt: O mesmo «que» serve para pessoas e coisas. O inglês tem um relativo só para pessoas, e o japonês não usa nenhum.
  ja: O japonês dispensa o "que". A oração inteira «ここに住んでいる» fica logo antes de «兄», irmão mais velho, como um adjetivo.
moved-when-little:
  from: 4146a4
  labels: nós | mudar-se | quando | eu | ser | pequena
  keywords: infância, criança, mudança, pequeno, casa, cresci
  glosses: en:moved = mudamos | ja:moved = mudamos | one = a-gente | are = somos | I-was = era | child = menina | en/was = era | es/era = era | de/war = era | fr/étais = era | tr/küçükken = pequena-quando
  en: A oração de «when» pode vir no fim ou no começo, sem mudar sua ordem. «Moved» sozinho já é mudar de casa.
  tr: A oração de tempo vem primeiro, e a terminação «-ken» significa "quando", sem o "era". «Ben» mostra que quem era pequena é quem fala.
  es: «Cuando» não leva acento aqui, pois só liga as orações. Diz-se «yo» porque «era» também poderia ser "ela era". Um homem diz "niño".
  de: «Als» é o "quando" de um período ou fato único no passado, e não "wenn". Ele manda o verbo «war» para o fim da oração.
  fr: «Quand» liga um fato único, «a déménagé», a um estado duradouro no imperfeito, «étais». Um homem diz "petit".
  it: Depois de «quando», a forma «ero» sozinha mostra a passagem de "nós" para "eu". Um homem diz "piccolo".
  pt: «Mudamos» serve para presente e passado, e quem decide é «quando» com «era». Inglês e alemão não têm esse imperfeito.
  ja: A oração de tempo vem primeiro e termina no substantivo «時», "tempo", que vale por "quando". Só o último verbo mostra o passado.
mom-says-coming:
  from: b986b7
  labels: mamãe | dizer | que | ela | vir
  keywords: mãe, a caminho, recado, disse, falou
  glosses: "she-comes = vem | the = a | en/she's = ela-está : ela + estar | ja/来る = vem"
  en: '«That» introduz o que foi dito, e a fala muitas vezes o omite: "Mom says she''s coming".'
  tr: O que ela diz vira uma palavra, "a futura vinda dela", posta antes de «söylüyor». «-eceğ-» faz o papel de "que" e do futuro.
  es: Como em português, aqui «que» não cai. «Viene» dispensa pronome, pois ainda se fala de «mamá».
  de: «Dass» pede vírgula antes e manda o verbo para o fim. Com um s só, "das" é o artigo ou "isso".
  fr: O "que" de ligação não pode ser omitido e se reduz a «qu'» antes da vogal de «elle».
  it: «Che» introduz o que foi dito e não pode cair aqui. Acrescentar "lei" frisaria que é ela quem vem.
  pt: Depois de «diz», mantemos o «que», que o inglês pode omitir, e omitimos o "ela", que inglês, alemão e francês dizem aqui.
  ja: O que foi dito vem primeiro e é fechado por «って», uma marca informal de citação que vale por "que". O verbo dizer vem por último.
