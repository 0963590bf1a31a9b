help-me:
  from: 369b20
  labels: por favor | ajudar | me
  keywords: socorro, SOS, emergência, perigo, ajuda, acudam
  glosses: do = faça | tr/yardım = ajuda | en/help = ajude | de/helfen = ajude | fr/Aidez = ajude | it/aiuti = ajude | ja/助けて = socorra
  en: O verbo puro é o imperativo. Em perigo de verdade, grite só «help», o nosso "socorro".
  tr: Você "faz ajuda a" alguém, por isso "me" é «bana». O grito em perigo de verdade é "imdat".
  es: «-me» se prende ao imperativo. Para chamar quem estiver por perto, grite "¡auxilio!" ou "¡socorro!".
  de: «Helfen» pede «mir», "a mim", e não "mich". O grito de uma palavra só é "Hilfe".
  fr: Aqui, depois do imperativo, "me" vira «moi» e vem após hífen. Em perigo, grite "au secours".
  it: O imperativo cortês põe «mi» primeiro; a um amigo se diz "aiutami". O grito de uma palavra só é "aiuto".
  pt: 'No Brasil, «me» costuma vir antes do imperativo. Espanhol e francês põem o pronome depois, como Portugal: "ajude-me".'
  ja: «助けて» pede socorro e pode ser gritado sozinho. Para uma mãozinha em uma tarefa, a palavra é "tetsudatte".
call-ambulance:
  from: 2f0f67
  labels: chamar | uma | ambulância
  keywords: SAMU, 192, resgate, socorro, emergência, ferido
  glosses: an = uma | tr/çağırın = chame | en/Call = chame | es/Llame = chame | de/Rufen = chame | fr/Appelez = chame | it/Chiami = chame | ja/呼んで = chame | de/einen = um
  en: O artigo é «an» porque vem uma vogal depois. Os americanos muitas vezes dizem só "call 911".
  tr: «Çağırın» é chamar alguém para vir, e não telefonar para conversar. O substantivo antes dele dispensa o "uma".
  es: Este «a» marca quem é chamado e não é artigo. A uma multidão, diga "llamen".
  de: «Krankenwagen» é o carro dos doentes. "Ambulanz", apesar da aparência, costuma ser o ambulatório.
  fr: «Appelez» serve para um desconhecido ou uma multidão. Na França, muitos citam o serviço, "le SAMU", que deu nome ao nosso.
  it: O apóstrofo de «un'» mostra que o substantivo é feminino. A uma multidão, diga "chiamate".
  pt: «Chame» pede que alguém venha, e telefonar é "ligar". Inglês, espanhol, francês e italiano podem usar o mesmo verbo para os dois.
  ja: «救急車» se escreve "socorro", "urgente", "veículo". Até na crise, um desconhecido recebe «ください».
wallet-stolen:
  from: bb7351
  labels: minha | carteira | roubar
  keywords: assalto, furto, ladrão, batedor, roubo, dinheiro
  glosses: was = foi | en:my = minha | de:my = minha | fr:my = minha | en:stolen = roubada | de:stolen = roubada | one = alguém | became = foi | the = a | it/il = o
  en: A passiva deixa o ladrão de fora. Uma coisa roubada é «stolen», mas uma pessoa roubada é "robbed".
  tr: «Çal-» é "roubar", e «-ın-» forma a passiva sem verbo auxiliar.
  es: Foi um "eles" indeterminado, como em português, mas a vítima aparece em "me". México e Espanha chamam a carteira de "cartera".
  de: A passiva se forma com «wurde», "tornou-se". No norte, a carteira costuma ser "Portemonnaie".
  fr: «On» é o ladrão desconhecido. Quem fala aparece duas vezes, como vítima em «m'» e como dono em «mon».
  it: «Hanno» culpa um "eles" sem nome. «Mi» indica a vítima, por isso a carteira dispensa o "minha".
  pt: O plural sem sujeito quer dizer "alguém", como em espanhol e italiano. Inglês, alemão e turco usam aqui a passiva.
  ja: O verbo está na passiva, mas a carteira continua sendo o objeto. O sujeito oculto é quem fala, a vítima do roubo.
cannot-breathe:
  from: 613a04
  labels: eu | conseguir | não | respirar
  keywords: falta de ar, asma, sufocando, engasgado, fôlego
  glosses: get = recebo | fr:manage = consigo | de/keine = nenhuma
  en: «Can't» fala deste momento, pois "can" não tem forma em "-ing". O verbo «breathe» tem vogal longa, ao contrário do substantivo "breath".
  tr: Respirar é "tomar fôlego". Uma única vogal, «-a-», antes de «-mı-» transforma "não" em "não consigo".
  es: «No» vem antes dos dois verbos, e "poder" faz o papel de "conseguir". Se for só falta de ar, diga "me falta el aire".
  de: O alemão diz "não recebo ar". O literal "ich kann nicht atmen" também se entende.
  fr: «Arrive» com «à» é conseguir fazer algo. Com a negação, indica uma tentativa que falha.
  it: «Riesco» é o nosso "consigo". "Non posso" sugeriria que algo proíbe ou impede.
  pt: Separamos «consigo» de "posso", como francês e italiano. Inglês e espanhol usam aqui o simples "poder".
  ja: O sujeito é a respiração, que não é possível. Se respirar for só difícil, diga "iki ga kurushii desu".
was-accident:
  from: 226d3f
  labels: suj. vazio | haver | um | acidente
  keywords: batida, colisão, carro, desastre, estrada, atropelamento
  glosses: "been = estado | de/Es = suj.-vazio | fr/Il = suj.-vazio | fr/y = aí | it/C' = aí | en/There's = suj.-tem : suj.-vazio + ter"
  en: Aqui «there's» é a contração de "there has". O tempo composto apresenta o fato como notícia fresca.
  tr: Acontecimentos pedem «oldu», "aconteceu". "Kaza var" relataria uma batida que está lá agora.
  es: «Hubo» é o passado de "hay", como o nosso "houve". A Espanha diz "ha habido" para notícia fresca.
  de: O alemão diz "isso deu" para "houve". O acidente é o objeto, por isso leva «einen».
  fr: «Il y a» se forma com "ter", então seu passado é, literalmente, "ele aí tem tido".
  it: «Incidente» é a palavra normal para acidente, por mais grave que seja. "Accidente" se ouve mais em pragas.
  pt: «Houve» diz em uma palavra o que o francês diz em quatro. E dispensa o sujeito vazio do inglês e do alemão.
  ja: O verbo das coisas que existem serve também para os fatos que acontecem. «が» apresenta o acidente como novidade.
house-on-fire:
  from: 14a905
  labels: a | casa | estar | em chamas
  keywords: incêndio, fumaça, chamas, bombeiros, queimando
  glosses: is = está | ja:is = é | ja:fire = incêndio | de/Das = o
  en: «On fire» é a expressão fixa para um fogo que ninguém quis. Para dar o alarme, grite «fire».
  tr: Um verbo diz tudo, e serve também para uma lâmpada acesa. O grito de alarme é "yangın var".
  es: Estas «llamas» são chamas, e não lhamas. Para dar o alarme, grite "¡fuego!".
  de: O presente simples «brennt» basta. O alarme usual é "Feuer" ou "es brennt".
  fr: 'A casa está "em" fogo. O grito de alarme tem outra preposição: "au feu".'
  it: A casa que queima "vai a fogo". Com "è", «a fuoco» significaria "em foco".
  pt: Dizemos que a casa está "pegando" fogo mesmo quando já queima. Aqui, em turco e alemão, ela "queima"; em espanhol, está "em chamas".
  ja: «火事» é um incêndio, e não uma fogueira. O grito de alarme é "kaji da".
take-to-hospital:
  from: 6056fb
  labels: levar | me | para | o | hospital
  keywords: pronto-socorro, emergência, médico, táxi, clínica, urgência
  glosses: bring = traga | tr/götürün = leve | en/Take = leve | fr/Emmenez = leve | it/porti = leve | ja/連れて行って = leve
  en: Os americanos dizem «the hospital» mesmo quando serve qualquer um, como nós. Os britânicos tiram o artigo quando se trata de paciente.
  tr: «Hastane-» é a casa do "hasta", o doente. «Götürün» é levar, e "getirin", trazer.
  es: «Al» é a fusão de "a" e "el". O l final de «hospital» não ganha o som de u que tem no Brasil.
  de: «Ins» é a contração de "in das" e indica entrar no hospital, como paciente. "Zum" seria uma carona até o prédio.
  fr: «Emmenez» leva pessoas, e "emportez", coisas. O acento de «hôpital» marca o s que nós conservamos.
  it: «Porti» serve para levar e trazer. «All'» é "a" unido ao artigo antes de vogal.
  pt: A fala brasileira abre com «me», que espanhol e francês põem depois do verbo. E separamos levar de trazer, o que alemão e italiano não fazem aqui.
  ja: Levar uma pessoa é "conduzir e ir". Não confunda «病院» com "biyōin", salão de beleza.
anyone-hurt:
  from: 05a6cf
  labels: estar | alguém | ferido
  keywords: machucado, machucou, vítimas, feridos, acidente
  glosses: is = está
  en: As perguntas preferem «anyone» a "someone". «Hurt» aqui é adjetivo e significa "ferido".
  tr: «Yaralı» é «yara-» (ferida) mais «-lı» (com). Sozinho, significa uma pessoa ferida.
  es: «Herido» é "ferido", com h mudo no lugar do f. Fica no masculino depois de «alguien», seja quem for.
  de: «Jemand» é "alguém", na afirmação e na pergunta. O verbo vem primeiro para perguntar.
  fr: «Blessé» significa "ferido" e nada tem a ver com o inglês "blessed", abençoado.
  it: Com a voz descendo, as mesmas palavras informam que alguém está ferido. Socorristas perguntam muito "ci sono feriti?".
  pt: Só a entonação faz a pergunta, como em italiano. E guardamos «ferido» para o caso sério, ao lado do mais leve "machucado".
  ja: Você pergunta se existe uma "pessoa de ferimento". «います» é o verbo de existência para seres vivos.
daughter-missing:
  from: 35cc5e
  labels: minha | filha | sumir
  keywords: desapareceu, desaparecida, perdida, criança, não acho
  glosses: my = minha | en:is = está | es:disappeared = desapareceu | it:disappeared = desaparecida | en/missing = sumida
  en: «Missing» descreve a pessoa que não se encontra. Com objeto, como em "missing me", é saudade.
  tr: «Kız-» é qualquer menina. Com «-ım», "minha", passa a ser "minha filha".
  es: O espanhol relata o fato, no passado. Se ela só se afastou em uma loja, diga "se perdió".
  de: «Ist verschwunden» é "sumiu" e também "está sumida". A polícia a registraria como "vermisst".
  fr: «Fille» é menina e filha. Com «ma», entende-se "minha filha".
  it: Um parente próximo no singular não leva artigo antes de «mia». Para um filho, diga "mio figlio è scomparso".
  pt: Temos um verbo curto e cotidiano, «sumiu». Espanhol e francês, como Portugal, dizem "desapareceu".
  ja: A filha "ficou ausente". O simples «娘» é aqui "minha filha"; a dos outros é "musumesan".
borrow-phone:
  from: ff1e31
  labels: poder | eu | usar | seu | telefone
  keywords: emprestar, celular, ligação, telemóvel, ligar
  glosses: en/Can = posso | de/Kann = posso | fr/Puis = posso
  en: «Use» sugere uma ligação rápida ali mesmo. "Borrow", pegar emprestado, poderia ser levar o telefone embora.
  tr: As duas pessoas são terminações. «-unuz-» é o "seu" cortês, e «-yim», na partícula interrogativa, é "eu".
  es: «Su» é o "seu" cortês, e também "dele" ou "dela". Muitos perguntariam "¿me presta su teléfono?", me empresta?
  de: Com maiúscula, «Ihr» é o "seu" cortês. Com i minúsculo, seria "dela" ou "deles".
  fr: Usar é «utiliser». "User", apesar da aparência, seria gastar o telefone.
  it: O "seu" cortês é a palavra para "dele" ou "dela", como em português. É masculino por causa de «telefono», seja quem for o dono.
  pt: O nosso "seu" serve para amigos e desconhecidos. Espanhol, alemão, francês, italiano e turco trocam aqui para a forma cortês.
  ja: O japonês "pega emprestado" até o que não sai do lugar, como o banheiro. O humilde «お借り» mostra que é quem fala que pega emprestado.
leave-me-alone:
  from: 3da3f8
  labels: deixar | me | em paz
  keywords: vá embora, pare, assédio, incomodando, sai daqui, me larga
  glosses: at-ease = à-vontade | tr/bırak = deixe | en/Leave = deixe | de/Lass = deixe | fr/Laisse = deixe
  en: «Alone» aqui significa "em paz", e não "sozinho". Dá para dizer isso no meio de uma multidão.
  tr: «Rahat» é "à vontade". Com "yalnız", sozinho, você estaria pedindo um tempo a sós.
  es: Como nós, pede-se para ser deixado em paz. "Déjame solo" ou "sola" só pede um tempo a sós.
  de: A um desconhecido, "lassen Sie mich in Ruhe" também avisa a quem está em volta que você não conhece a pessoa.
  fr: «Tranquille» é igual para homem e mulher. Ao contrário de "fille", o ll aqui soa como l.
  it: «-mi» se junta ao fim do imperativo informal. Sozinho, «lasciami» significa "me larga".
  pt: A fala brasileira pode abrir a ordem com «me». Espanhol e italiano pedem a mesma paz com o pronome no fim do verbo, como Portugal.
  ja: É "hōtte oite", largue e deixe assim, tudo emendado. Para deter um assediador, grite "yamete".
police-on-way:
  from: dcb5ab
  labels: a | polícia | estar | a caminho
  keywords: viatura, policiais, chegando, vindo, socorro
  glosses: are = estão | is = está
  en: «Police» não tem terminação de plural, mas funciona como plural, por isso leva «are» e «their».
  tr: «Yol-» é "caminho", e «-da» é "em". «Polis» pode ser a corporação ou um policial.
  es: «La policía» é a corporação e tem a tônica no "cí". "El policía" é um policial.
  de: «Die» aqui é feminino singular, e não plural, por isso o verbo é «ist». «Unterwegs» vem de "Weg", caminho.
  fr: «En route» é "a caminho". No interior da França, quem vem são "les gendarmes".
  it: O italiano olha para a chegada, e não para o caminho. As estações anunciam um trem com o mesmo «in arrivo».
  pt: A nossa polícia é singular, ao contrário da inglesa. E está «a» caminho, onde espanhol e francês dizem "em".
  ja: O verbo significa estar voltado ou rumar para um lugar. Que é para cá, nem é preciso dizer.
he-fainted:
  from: 0343c9
  labels: ele | de repente | desmaiar
  keywords: desmaio, inconsciente, desacordado, apagou, caiu, passou mal
  glosses: 'fr:fainted = desmaiado | it:fainted = desmaiado | lost = perdeu | became = ficou | it/È = ele-é : ele + ser'
  en: «Suddenly» pode vir no começo, no fim ou antes do verbo. Na conversa, diz-se muito "passed out", apagou.
  tr: Sem terminação de pessoa, o verbo vale para "ele" ou "ela". Com um complemento, como em "buna bayıldı", significa "adorou isto".
  es: Desmaiar é reflexivo em espanhol, ao contrário do nosso. A frase serve também para uma mulher.
  de: «Ohnmächtig» também significa "impotente". Desmaiar é "ficar inconsciente".
  fr: O verbo é reflexivo, por isso o passado leva «est». É parente de "esvanecer".
  it: O «-o» final de «svenuto» mostra que era um homem. Para uma mulher, diga "svenuta".
  pt: Desmaiamos sem o pronome reflexivo do espanhol e do francês. «De repente» são duas palavras, onde inglês e alemão usam uma.
  ja: Desmaiar é perder o «気», o espírito ou a consciência. Voltar a si é "ki ga tsuku".
bleeding-a-lot:
  from: 769477
  labels: ela | sangrar | muito
  keywords: sangue, hemorragia, ferida, corte, primeiros socorros
  glosses: "en/She's = ela-está : ela + estar | es/Está = ela-está : estar + ela"
  en: O verbo "bleed" vem do substantivo "blood", sangue, com a vogal trocada, assim como "feed" vem de "food".
  tr: A pessoa perde sangue; "kanıyor", sangra, se diz mais da ferida. Nada aqui mostra o gênero.
  es: «Sangrando» é igual ao nosso e vem de "sangre". Sem pronome, a frase serve para homem ou mulher.
  de: O sangramento é «stark», "forte", como a chuva. A terminação «-et» mostra que «sie» é "ela", e não "eles".
  fr: «Beaucoup» vem depois do verbo. O mesmo verbo dá "saignant", a palavra para o bife malpassado.
  it: O italiano costuma falar em perder sangue, por isso «molto» descreve o substantivo. O verbo único é "sanguinare".
  pt: O mesmo «muito» acompanha verbos e adjetivos. Inglês, espanhol e francês costumam usar uma palavra para cada caso.
  ja: O sujeito é o sangue, que está saindo. Um médico usaria o substantivo "shukketsu".
dont-move:
  from: 21b71f
  labels: não | mexer-se | ficar | calmo
  keywords: parado, calma, pânico, primeiros socorros, imóvel, quieto
  glosses: be = seja | the = a | en/stay = fique | de/bleiben = fique | fr/restez = fique | it/stia = fique | es/mueva = mova | fr/bougez = mexa | it/muova = mexa | es/calma = calma | ja/落ち着いて = acalme-se
  en: «Stay» com adjetivo é "continuar". O l de «calm» é mudo para a maioria dos falantes.
  tr: A negação «-ma-» fica dentro do imperativo, antes da terminação cortês. O verbo significa fazer o menor movimento.
  es: Sem «se», você estaria movendo outra coisa. A calma aqui é substantivo, algo que se mantém.
  de: Instruções urgentes muitas vezes usam o infinitivo, como em «nicht bewegen». A segunda metade é um imperativo cortês completo.
  fr: «Restez» significa "fique". «Calme» está no singular porque a forma cortês se dirige a uma pessoa só.
  it: «Stia» é o imperativo cortês de "stare". A uma mulher, diga "stia calma".
  pt: Neste sentido, «mexa» leva «se», como em espanhol e italiano. Inglês e francês usam aqui o verbo sem pronome.
  ja: Acalmar-se é um verbo feito de "cair" e "chegar". Um só «ください» no fim serve aos dois pedidos.
what-happened:
  from: 8647aa
  labels: o que | acontecer | com | você
  keywords: houve, problema, machucou, tudo bem, ocorreu
  glosses: 'de:happened = acontecido | fr:happened = chegado | it:happened = acontecido | es:happened = passou | did = fez | fr/il = suj.-vazio | en/to = a | es/le = lhe | de/Ihnen = lhe | it/Le = lhe | fr/vous = lhe | tr/Size = você-a : você + a'
  en: «What» é o sujeito, por isso esta pergunta dispensa "did".
  tr: «Ne» fica logo antes do verbo. Na fala, «ne oldu» se emenda em "n'oldu".
  es: As coisas "passam" a você. «Le» é o "lhe" cortês, e também poderia ser "a ele" ou "a ela".
  de: «Ihnen» traz a preposição embutida na terminação de caso. Este verbo forma o passado com «ist», e não com "hat".
  fr: As coisas "chegam" a você. «Il» é um sujeito vazio e não significa "ele".
  it: «Successo» aqui é "acontecido", embora como substantivo seja "sucesso". «Le» é o "lhe" cortês.
  pt: Dizemos acontecer "com" alguém; em inglês, espanhol, alemão, francês e italiano, aqui é "a" alguém. E «o que» são duas palavras que valem por uma.
  ja: Literalmente, "como você fez?". Médicos, policiais e quem passa costumam começar com esta pergunta.
car-broke-down:
  from: d18a55
  labels: meu | carro | quebrar
  keywords: pane, guincho, mecânico, motor, enguiçou, avariou
  glosses: a = uma | fallen = caída | broken = quebrada | it/la = a
  en: Com «down», nada precisa estar em pedaços. O carro simplesmente parou de funcionar.
  tr: «Bozuldu» se diz de máquina que pifa e de comida que estraga. Uma única letra, «-m», é "meu".
  es: «Se me» mostra o caso como um azar que aconteceu a quem fala. A Espanha diz "se me ha averiado el coche".
  de: O carro tem uma pane, no presente. Um pneu furado também conta como «Panne».
  fr: A máquina "cai" em pane, como uma pessoa cai doente. «Tombée» é feminino para concordar com «voiture».
  it: «Macchina», "máquina", é a palavra comum para carro. «Mi» mostra de quem é o azar.
  pt: O nosso carro quebra com o mesmo verbo do copo, sem o "se me" do espanhol e do italiano. Portugal diz "avariou".
  ja: «故障» é um substantivo para defeito mecânico, e «しました», "fez", o transforma em verbo.
smell-gas:
  from: 2a5751
  labels: suj. vazio | cheirar | a (preposição) | gás
  keywords: vazamento, cheiro, fogão, botijão, perigo, odor
  glosses: en/It = suj.-vazio | de/Es = suj.-vazio | it/odore = cheiro | de/nach = a | en/like = como
  en: «It» é só o ar em volta. No inglês americano, «gas» pode ser gás de cozinha ou gasolina.
  tr: Aquilo cujo cheiro se sente vem logo antes do verbo, sem terminação nem preposição.
  es: As coisas cheiram "a" algo, como em português. «Huele» é uma forma de "oler" que ganha um h mudo.
  de: Cheiros e gostos pedem «nach», que em outros casos é "depois" ou "para".
  fr: Não é preciso preposição, só o artigo. Com uma pessoa como sujeito, «sent» também significa "sente".
  it: O italiano usa um substantivo e diz que há cheiro de gás. Para fedor de verdade, a palavra é "puzza".
  pt: Dizemos que cheira «a» algo, sem sujeito, como o espanhol. Em inglês, cheira-se "como" algo, e o francês dispensa a preposição.
  ja: «臭い», "fedido", se une a um substantivo para formar um novo adjetivo. Essa palavra é a frase inteira.
leave-building:
  from: d044c6
  labels: sair | de | o | prédio | agora
  keywords: evacuar, saída, edifício, alarme, incêndio, fuja
  glosses: es/del = do | fr/du = do | it/dall' = do | tr/çıkın = saia | en/Leave = saia | es/Salga = saia | de/Verlassen = saia | it/Esca = saia | ja/出て = saia
  en: «Leave» se liga direto ao lugar, sem o nosso "de". No fim de uma ordem, «now» acrescenta urgência.
  tr: «-dan» marca o lugar de onde se sai. O mesmo verbo dá "çıkış", a palavra das placas de saída.
  es: «Salga» pede "de" antes do lugar, como "saia". Procure a palavra "salida" sobre a porta.
  de: «Verlassen» leva objeto direto. «Sofort» não admite demora e é mais forte que "jetzt", agora.
  fr: «Du» é a fusão de "de" e "le". O verbo dá "sortie", a palavra das placas de saída.
  it: «Esca» é o imperativo cortês do irregular "uscire", sair. A um grupo, diga "uscite".
  pt: «Saia» pede "de", que se funde com o artigo, como em espanhol, francês e italiano. Inglês e alemão "deixam" o prédio, sem preposição.
  ja: «今すぐ» junta "agora" e "já". O sinal «出» também abre "deguchi", a palavra das saídas.
being-followed:
  from: a23983
  labels: um | homem | seguir | me
  keywords: perseguindo, perseguição, medo, assédio, perigo, suspeito
  glosses: is = está
  en: «Is following» diz que está acontecendo agora. "Follows me" seria um hábito, ou coisa de rede social.
  tr: O substantivo «takip» precisa do auxiliar «ediyor» para virar verbo. «Adam» é só "homem", e não um nome.
  es: «Me» pode ficar antes dos dois verbos ou se juntar ao último, como em "siguiéndome", mas não fica entre eles, onde nós o pomos.
  de: O prefixo «ver-» faz do seguir uma ameaça, como o "per-" de "perseguir". O simples "folgt mir" pode ser inofensivo.
  fr: «Suit» vem de "suivre", seguir. Soa igual ao "suis" de "je suis", eu sou.
  it: «Un» não leva apóstrofo antes de substantivo masculino. «Sta seguendo» frisa que é agora.
  pt: Apresentamos o desconhecido com «tem» e só depois dizemos o que ele faz. Inglês, espanhol, alemão, francês e italiano começam aqui direto pelo homem.
  ja: O japonês fica do lado da vítima e usa a passiva. O homem é marcado com «に», "por".
stuck-in-elevator:
  from: f9435c
  labels: eu | estar | preso | em | o | elevador
  keywords: trancado, parado, travou, presa, ascensor, emperrado
  glosses: was = fui | de/im = no | it/nell' = no
  en: «Stuck» vem de "stick", grudar, como se você estivesse colado ali. Na Grã-Bretanha, você fica preso no "lift".
  tr: O turco diz só "fiquei no elevador", e todos entendem que não foi por escolha.
  es: «Atrapado» é preso, sem ideia de cadeia, e uma mulher diz "atrapada". No México, o elevador é "el elevador".
  de: O verbo "feststecken" se divide, e o lugar fica entre as metades. «Im» é a contração de "in dem".
  fr: «Coincé» também se diz de portas e zíperes emperrados. Uma mulher escreve "coincée", que soa igual.
  it: «Nell'» é "in" fundido com o artigo. Uma mulher diz "bloccata".
  pt: O nosso «preso» serve para o elevador e para a cadeia. Em inglês e francês, as palavras usadas aqui não falam de cadeia.
  ja: Um verbo comprido junta "fechar" e "pôr dentro". Sua terminação passiva, «-られました», faz o papel de "fui".
contact-embassy:
  from: 540488
  labels: contatar | com | minha | embaixada
  keywords: consulado, ligar, preso, passaporte, diplomata, avisar
  glosses: my = minha | the = a | pass = passe | en/Contact = contate | de/Kontaktieren = contate | fr/Contactez = contate | it/Contatti = contate | ja/連絡して = contate
  en: O verbo «contact» não leva preposição, embora o substantivo leve, em "get in contact with".
  tr: A primeira palavra empilha «büyük-» (grande), «-elçi-» (enviado), «-liğ-» (cargo), «-im-» (minha) e «-le» (com).
  es: Na América Latina, você "se comunica com" uma repartição. A Espanha prefere "póngase en contacto".
  de: «Botschaft» é embaixada e também mensagem.
  fr: «Ambassade» é feminino, mas "ma" vira «mon» antes de vogal.
  it: «Contatti» aqui é um imperativo cortês. A mesma palavra é o substantivo "contatos" do seu celular.
  pt: Nós "entramos em contato com" alguém, quatro palavras onde inglês, alemão, francês e italiano usam aqui uma.
  ja: «大使館» é o salão do embaixador. Ponha o nome do seu país logo antes, como em "Burajiru taishikan".
want-lawyer:
  from: 99f601
  labels: eu | querer | um | advogado
  keywords: advogada, defesa, preso, direitos, jurídico, defensor
  glosses: en/want = quero | de/will = quero | fr/veux = quero
  en: O direto «want» é o certo aqui, porque você reivindica um direito. Os americanos também dizem "attorney".
  tr: Um substantivo sem marca antes do verbo é um advogado qualquer. "Avukatımı" seria "meu advogado".
  es: Não ponha "a" antes de «un». "Quiero a un abogado" pode significar "amo um advogado".
  de: «Will» significa "quero" e não é o futuro do inglês. É mais firme que o cortês "möchte" de sempre.
  fr: «Avocat» é advogado e também abacate. «Veux» exige, onde "voudrais" pediria.
  it: «Avvocato» tem dois v e nenhum d. Com um v e um d, "avocado" é o abacate.
  pt: O nosso «advogado» guarda o "ad-" do latim, cujo d não aparece nas palavras do espanhol, do francês e do italiano. E aqui trocamos o "queria" cortês pelo presente.
  ja: Pede-se um advogado com as mesmas palavras com que se pede um café. O literal "hoshii", querer, é mais para coisas.
battery-dead:
  from: 5ff515
  labels: minha | bateria | estar | descarregada
  keywords: celular, descarregou, carregador, carga, sem bateria
  glosses: my = minha | is = está | dead = morta | the = a | empty = vazia
  en: Uma bateria «dead», morta, pode só precisar de carga. Na Grã-Bretanha, muitas vezes ela está "flat".
  tr: O que acaba é a «şarj-», a carga, palavra vinda do francês. A bateria em si é "batarya" ou "pil".
  es: A bateria "se me acabou", então não é culpa de ninguém. «Batería» tem a mesma tônica da nossa, e também é o instrumento.
  de: A bateria recarregável do celular é «Akku». "Batterie" é a pilha descartável ou a do carro.
  fr: «À plat» também descreve o pneu murcho e a pessoa exausta. Do celular, diz-se muito "je n'ai plus de batterie".
  it: '"Carica" é "carregada", e o s no começo de «scarica» a inverte, como o nosso "des-".'
  pt: A nossa «bateria» acaba, como em espanhol e turco. Em inglês ela morre, e em alemão fica vazia.
  ja: É a carga que "se corta". O mesmo verbo serve para o estoque que acaba e o visto que vence.
cannot-swim:
  from: a61dfb
  labels: a | criança | saber | não | nadar
  keywords: afogando, afogamento, salva-vidas, piscina, água, praia
  glosses: "that = aquela | en/can't = poder-não : poder + não | de/kann = pode | ja/泳げません = nadar-poder-não : nadar + poder + não | es/El = o | de/Das = o | fr/L' = o | it/Il = o"
  en: '«Can''t» vale por "não sabe" e "não consegue": a habilidade nunca aprendida e o que é impossível agora.'
  tr: A criança não sabe natação. O «-me» de «yüzme» forma um substantivo, e a negação é «-mi-».
  es: Uma habilidade aprendida pede «sabe», como em português. Para uma menina, diga "la niña".
  de: «Kind» é neutro, seja menino, seja menina. O alemão usa «kann», pode, para esta habilidade, e não "weiß", sabe.
  fr: «Sait» diz que a criança nunca aprendeu. "Ne peut pas" diria que algo a impede.
  it: Habilidades são coisas que se sabem, por isso o verbo é «sa». Para uma menina, diga "la bambina".
  pt: «Criança» é feminino até para um menino. E nadar é algo que se sabe, onde inglês, alemão e japonês dizem "pode".
  ja: Uma vogal carrega o "poder". "Oyogimasen" é "não nada", e «泳げません» é "não sabe nadar".
block-card:
  from: deb953
  labels: eu | precisar | bloquear | meu | cartão
  keywords: cancelar, crédito, banco, roubado, fraude, clonado
  glosses: de:must = devo | fr:must = devo | let = mandar | en/need = preciso | it/la = a
  en: «Need» pede «to» antes de outro verbo. Os bancos americanos também dizem "freeze" ou "lock" para o bloqueio temporário.
  tr: Literalmente, "meu mandar fechá-lo é necessário". «-tır-» mostra que outro, o banco, é quem vai fazer.
  es: «Necesito» se liga direto ao verbo seguinte. O cartão é «tarjeta»; "cartón" é papelão.
  de: «Lassen» mostra que quem fala manda o banco fazer. «Sperren» também interdita uma rua.
  fr: «Bloquer» é a palavra comum. O banco francês chama isso de "faire opposition".
  it: «Devo» vale por "devo" e "preciso". «Carta» também é papel, então você pode acrescentar "di credito".
  pt: No Brasil, «preciso» costuma vir sem "de" antes de verbo. E «cartão» é masculino; em espanhol, francês, italiano e alemão, a palavra é feminina.
  ja: 'O japonês monta o "preciso" com duas negações: se você não parar o cartão, não dá.'
saw-nothing:
  from: e4f1c7
  labels: eu | não | ver | nada
  keywords: testemunha, polícia, depoimento, presenciei, enxerguei
  glosses: 'de:have = tenho | fr:have = tenho | any = nenhuma | de/nichts = nada : não + algo'
  en: O inglês padrão admite uma negação só, por isso «didn't» faz par com «anything». "I saw nothing" é mais enfático.
  tr: «Hiçbir şey» é "coisa nenhuma", e o verbo ainda precisa da sua própria negação, «-me-», como em português.
  es: 'É a nossa frase: «no» e «nada» se reforçam. As duas letras de «vi» contêm "eu", "ver" e o passado.'
  de: «Nichts» é a única negação necessária. Sem o s final, "nicht" é só "não".
  fr: «Rien» toma o lugar de "pas", por isso vem antes de «vu», ao contrário de um objeto comum.
  it: «Non» é obrigatório mesmo com «niente» no fim. "Nulla" é outra palavra igualmente boa para "nada".
  pt: 'Negamos duas vezes, e até três: "não vi nada, não". Inglês e alemão negam aqui uma vez só.'
  ja: A testemunha usa a forma de estado, «-ていません», em vez do passado. «何» é "o que", e «-も» com negação faz dele "nada".
we-are-safe:
  from: bf2d14
  labels: nós | estar | todos | a salvo
  keywords: bem, a salvo, ilesos, seguros, fora de perigo
  glosses: are = estamos | is = está | one = a-gente | es:at = a
  en: «All» pertence a "we", mas vem depois do verbo, como o nosso "todos". «Safe» descreve quem está a salvo e o que é inofensivo.
  tr: 'O turco diz "nós" duas vezes: em «-imiz», no "todos", e de novo em «-yiz», no "em segurança".'
  es: «A salvo» é invariável, como o nosso. "Estamos seguros" muitas vezes significa "temos certeza".
  de: As pessoas estão "em segurança". O simples adjetivo, em "wir sind sicher", também pode ser "temos certeza".
  fr: «On» leva o verbo no singular, mas o plural «tous», cujo s final se pronuncia aqui.
  it: «Al sicuro» é a salvo. Sem «al», "siamo sicuri" significa que temos certeza.
  pt: 'Estamos em «segurança», como alemão, francês e turco. Para essa nossa palavra, o inglês tem duas: "safety" e "security".'
  ja: «無事» se escreve "sem" e "incidente". É a palavra para sair ileso de um perigo.
was-earthquake:
  from: 748aab
  labels: ser | isso | um | terremoto
  keywords: tremor, abalo, sismo, tremeu, desastre
  glosses: was = foi | fr:was = era | it:was = era
  en: «That» aponta o que você acabou de sentir. Onde há muitos, diz-se apenas "quake".
  tr: «Mi» vem depois da palavra em dúvida. Algo aconteceu, e você pergunta se foi um terremoto.
  es: Na América Latina, um abalo comum é «temblor». "Terremoto" fica para o que causa estrago.
  de: O composto junta "terra" e "tremor". «War» significa "foi", e em alemão "was" é "o que".
  fr: 'O francês diz por extenso: um tremor de terra. O noticiário usa o mais curto "séisme".'
  it: «Terremoto» é "terra" mais "movimento", como o nosso. Um abalo isolado é "scossa".
  pt: Com «foi», vemos o fato como encerrado, como o espanhol. Francês e italiano perguntam aqui com "era".
  ja: O japonês aponta no tempo, e não no espaço. «今の» é "o de agora há pouco".
stay-with-me:
  from: 91f379
  labels: ficar | com | mim
  keywords: não vá, não me deixe, medo, companhia, fique
  glosses: me = mim | by = junto-a | be = esteja | stay-yourself = fica-te | tr/kal = fica | en/Stay = fica | de/Bleib = fica | fr/Reste = fica | it/Resta = fica
  en: Dito a alguém muito ferido, também significa "não perca a consciência".
  tr: O turco diz "fique ao meu lado". O "meu" está no meio de «yanımda», entre "lado" e "em".
  es: '"Con" e "mí" se fundem em «conmigo», como o nosso "comigo".'
  de: «Bei» é estar perto de alguém. "Mit" é fazer algo junto.
  fr: «Reste» significa "fica". Depois de preposição, usa-se «moi», e não "me".
  it: Depois de preposição, "mi" vira o tônico «me», sem que os dois se fundam. "Rimani con me" significa o mesmo.
  pt: «Comigo» funde preposição e pronome, como o espanhol "conmigo". Mas "fica" dispensa o pronome reflexivo que o verbo espanhol leva aqui.
  ja: Literalmente, "esteja ao lado", de quem fala. Este «そば» não tem relação com o macarrão.
report-theft:
  from: 375049
  labels: eu | querer | denunciar | um | furto
  keywords: boletim de ocorrência, delegacia, roubo, queixa, denunciar, assalto
  glosses: en/want = quero
  en: O substantivo é «theft», e a pessoa é "thief", mas o verbo é outro, "steal".
  tr: «Hırsız-» é ladrão, e «-lık» nomeia o ato. «Bildirmek» vem de «bil-», saber.
  es: «Denunciar» é a palavra neutra para dar queixa. O papel que lhe entregam é a "denuncia", o nosso boletim de ocorrência.
  de: «Anzeigen» é dar queixa formal na polícia. «Diebstahl» começa com «Dieb-», ladrão.
  fr: «Vol» é furto e também voo. Dar queixa formal é "porter plainte".
  it: O «furto» é feito às escondidas, como o nosso. Com violência ou ameaça, vira "rapina".
  pt: Nós "registramos" o crime, onde espanhol e italiano o "denunciam". E separamos furto de roubo, como o italiano.
  ja: Você entrega um formulário, o «盗難届». Querer não é um verbo à parte, mas a terminação «-たい».
call-police:
  from: 5f3cb6
  labels: chamar | a | polícia
  keywords: 190, viatura, crime, ladrão, emergência, socorro
  glosses: tr/arayın = chame | en/Call = chame | es/Llame = chame | de/Rufen = chame | fr/Appelez = chame | it/Chiami = chame | ja/呼んで = chame
  en: «Police» aqui leva «the» e é a corporação inteira. Um policial é "a police officer".
  tr: «Arayın» significa telefonar e procurar. A terminação «-i» marca um objeto definido, no lugar do artigo.
  es: '«A» aqui não é o artigo: marca quem é chamado, pois a polícia são pessoas. A uma multidão, diga "llamen".'
  de: «Rufen» pede que a polícia venha. Com "an" no fim, seria só telefonar para a polícia.
  fr: «Appelez» se liga direto ao objeto, sem "à". O outro verbo para ligar, "téléphoner", pede essa preposição.
  it: «Chiami» é o imperativo cortês, embora pareça o informal "tu chamas". Os italianos também podem chamar "i carabinieri", uma segunda força.
  pt: O nosso «a» antes de «polícia» é só o artigo. O espanhol põe ali uma preposição a mais, por se tratar de pessoas.
  ja: «呼んで» pede que alguém venha e segue o objeto. Também se cita o número, "hyakutōban", que é 110.
watch-out:
  from: 5fd548
  labels: cuidado
  keywords: atenção, olha, perigo, aviso, alerta
  glosses: watch = vigia | do = faz
  en: '«Out» transforma o olhar em aviso e não indica direção. Acrescente "for" para nomear o perigo: "watch out for the car".'
  tr: Você manda a pessoa "fazer atenção". «Dikkat» sozinho também serve de grito e é a palavra das placas de aviso.
  es: 'É igual ao nosso: o substantivo «cuidado» é o aviso inteiro. Acrescente "con" para nomear o perigo: "cuidado con el perro".'
  de: O verbo "aufpassen", prestar atenção, se divide no imperativo. O substantivo "Vorsicht", cuidado, pode ser gritado a qualquer um.
  fr: «Attention» sozinho avisa de perigo, como o nosso "cuidado". Por ser substantivo, serve para amigos e desconhecidos.
  it: «Attento» é adjetivo, então uma mulher ouve "attenta", e um grupo, "attenti". O substantivo "attenzione" serve para todos.
  pt: «Cuidado» é substantivo e não muda com quem ouve. Aqui o italiano usa um adjetivo, que muda, e inglês e alemão, um verbo.
  ja: O japonês grita o adjetivo "perigoso", em vez de uma ordem. "Ki o tsukete", tome cuidado, é conselho dado de antemão.
think-needs-help:
  from: 0dd865
  labels: eu | achar | que | ele | precisar | ajuda
  keywords: socorro, passando mal, apuros, primeiros socorros, auxílio
  glosses: 'it:has = tenha | I-think = creio | tr/ihtiyacı = necessidade-dele : necessidade + dele | fr/besoin = necessidade | it/bisogno = necessidade | en/think = acho | de/glaube = acho | fr/crois = acho | ja/思います = acho'
  en: «That» só liga as duas orações e muitas vezes cai na fala. A ordem depois dele não muda.
  tr: «Sanırım» abre uma frase comum, sem conectivo. O resto diz "existe a necessidade de ajuda", com um possessivo que vale para "ele" ou "ela".
  es: «Que» não cai, como em português. A opinião costuma usar «creo», "creio", e «necesita» serve também para uma mulher.
  de: '«Dass» manda «braucht» para o fim. A fala muitas vezes omite «dass» e mantém a ordem normal: "ich glaube, er braucht Hilfe".'
  fr: '"Que" não pode ser omitido e se reduz a «qu''» antes de vogal. Precisar é "ter necessidade de".'
  it: A opinião depois de «credo che» costuma ir no subjuntivo, por isso "ha" vira «abbia». A frase serve também para uma mulher.
  pt: Opinamos com «acho que», do verbo de encontrar, onde espanhol, alemão, francês e italiano "creem". Depois de «que» vem o indicativo, e não o subjuntivo do italiano.
  ja: O pensamento vem primeiro, «と» o fecha, e "acho" vai para o fim. Só esse último verbo é cortês, por isso a oração mantém o simples «だ».
