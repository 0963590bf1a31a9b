how-much:
  from: 04d7e2
  labels: ne | kadar | bu | tutmak (fiyat)
  keywords: fiyat, kaç para, kaça, ücret, pahalı, fiyatı ne
  en: «Does» burada soruyu kurar ve «cost» fiilinin ekini üstlenir. "How much is this?" de aynı ölçüde yaygındır.
  tr: Buradaki Avrupa dilleri "tutmak" anlamında bir fiil kullanır. Türkçede, Japoncadaki gibi «ne kadar» yeter ve sonda durur.
  es: «Cuánto» tek kelimeyle "ne kadar" demektir. «Esto» cinsiyetsizdir; eşyanın cinsiyetini bilmeden de gösterebilirsiniz.
  de: «Das», gösterdiğiniz her şeye uyar. Almanlar "was kostet das?" (bu ne tutuyor?) diye de sorar.
  fr: 'Konuşma dilinde «ça» fiilin önünde kalır. «Combien» sona da gidebilir: "ça coûte combien".'
  it: Özne «questo» fiilden sonra gelir. Kasada toplamı sormak için "quant'è?" deyin.
  pt: Brezilyalılar kendi ellerindeki şey için bile «isso» (şu) der. Portekiz'de bunun için "isto" kullanılır.
  ja: 'Kuruluş Türkçedeki gibidir: «いくら» fiyatı zaten sorar, ayrı bir fiil gerekmez. «これ» size yakın olan şeydir.'
pay-by-card:
  from: 85788e
  labels: -ebilmek | ben | ödemek | ile | kart
  keywords: kredi kartı, banka kartı, temassız, ödeme, kasa, kart geçiyor mu
  glosses: would = geniş-zaman | ja/払えます = ödeyebilir
  en: '«By» ardından ödeme aracı artikel almaz. "With" ise artikel ister: "with a card".'
  tr: Sıra İngilizcenin neredeyse tersidir. Edat da yeterlik de ek olmuştur; "ben" en sonda, «miyim» içindedir.
  es: Banka kartı «tarjeta» olur ve burada artikel almaz. "Carta" mektup, menü ya da oyun kâğıdıdır.
  de: «Zahlen» sona kadar bekler. İki noktalı "zählen" ise saymak demektir.
  fr: Soru için sesi yükseltmek yeter. Levhalarda banka kartı çoğu kez kısaca "CB" diye geçer.
  it: İtalyanca burada artikel kullanır. «Carta» kâğıt da demektir; banka kartına çoğu kez "bancomat" denir.
  pt: «Cartão» burada artikel almaz. Brezilya'da size "crédito ou débito?" (kredi kartı mı, banka kartı mı?) diye sorarlar.
  ja: '«で», "-la" gibi ödeme aracını izler. Yeterlik tek bir ünlü değişimidir: "haraimasu", "haraemasu" olur.'
like-shoes:
  from: 24b3c4
  labels: ben | beğenmek | bu | ayakkabılar
  keywords: spor ayakkabı, bot, hoşuma gitti, sevdim, güzel
  glosses: 'please = hoş-gelirler | love = sevmek | liked = beğendi | pt/desses = bunlardan : -den + bu'
  en: Özne, beğenen kişidir. Türkçenin tersine "this", çoğula uyarak «these» olur.
  tr: Yeni doğan beğeni, Portekizce ve Japoncadaki gibi geçmiş zamanla söylenir. «Bu», İngilizce "these" kelimesinin tersine çoğula uymaz.
  es: '"Hoşuma gidiyor" sözündeki gibi özne ayakkabılardır; bu yüzden «gustan» size değil, onlara uyarak çoğul olur.'
  de: Özne ayakkabılardır ve hoşunuza giderler. «Gefallen», bir şeyin görünüşünü beğenmenin olağan fiilidir.
  fr: «Bien», «aime» fiilini hafif bir beğenmeye indirir. Ayakkabılara bayıldıysanız "j'adore" deyin.
  it: 'Özne ayakkabılar olduğu için fiil çoğuldur: «piacciono». Tek bir şey için "mi piace" denirdi.'
  pt: İlk izlenim, "beğendim" gibi geçmiş zamanla söylenir. Fiil "de" ister; o da "esses" ile kaynaşıp «desses» olur.
  ja: Ayakkabılar "gönlünüze girmiştir"; beğenmenin deyimi budur. «靴» çoğul biçim almaz.
just-looking:
  from: f81e48
  labels: ben | sadece | bakmak | teşekkürler
  keywords: göz atmak, geziyorum, vitrin, bakınıyorum, tezgâhtar
  glosses: ja/です = -dir
  en: «Just» burada "sadece" demektir ve fiilin iki parçası arasında durur.
  tr: Birkaç dilin iki kelimeyle kurduğu süren eylemi «-ıyor-» verir. «Bak-», bile isteye bakmaktır; "gör-" kendiliğinden olur.
  es: Fiilden önce «solo», "sadece" demektir; "estoy solo" ise "yalnızım" olur. Meksikalılar «mirando» yerine çoğu kez "viendo" der.
  de: Fiil ikinci sırayı koruduğu için «nur» onun ardına gelir. Kuzeyde "ich gucke nur" dendiğini duyarsınız.
  fr: «Juste» fiilden sonra gelir. Yalnızca bakacak olsanız da dükkâna girerken "bonjour" deyin.
  it: «Sto» ile «guardando» birlikte "bakıyorum" demektir. "Do un'occhiata" (bir göz atıyorum) da denir.
  pt: «Olhando», "olho" (göz) ile akrabadır. Kadınlar «obrigada», erkekler "obrigado" der.
  ja: «だけ» (sadece), sınırladığı sözden sonra gelir. Teşekkürün işini genellikle hafif bir baş eğme görür.
try-on:
  from: 87cfc7
  labels: -ebilmek | ben | denemek (giysi) | onu
  keywords: giymek, prova, kabin, beden, kıyafet, üstümde
  glosses: would = geniş-zaman | on = üstte
  en: «On», sözü giysiye bağlar; «it» araya girmek zorundadır. "Try on it" yanlıştır.
  tr: «Dene-» her türlü denemedir; birkaç dil giysi için fiile bir parça ekler. Elinizdeki giysi "onu" demeyi de gereksiz kılar.
  es: «Me», denemek ya da tatmak demek olan «probar» fiilini "üstümde denemek" yapar. "Camisa" gibi dişil bir giysi için "la" deyin.
  de: '"Üstte" anlamını «an-» ön eki verir; «kann» ile fiile bitişik kalır. Yalın "probieren" genel olarak denemek ya da tatmaktır.'
  fr: «Essayer», "denemek" gibi tek başına yeter. Ünlüden önce "le" de "la" da «l'» olur; giysinin cinsiyeti fark etmez.
  it: «-lo» zamiri mastara bitişir ve giysiye uyar. Etek için "provarla", ayakkabı için "provarle" deyin.
  pt: «Experimentar», giysi ya da yemek denemenin gündelik fiilidir. Brezilyalılar belli olan "onu" zamirini çoğu kez söylemez.
  ja: İzni "denesem de olur mu?" diye istersiniz. «試着», "denemek" ve "giymek" karakterlerini birleştirir.
too-expensive:
  from: 869041
  labels: o | olmak | fazla | pahalı | için | ben
  keywords: fiyat, tuzlu, bütçe, pazarlık, gücüm yetmez, kazık
  glosses: me = ben
  en: «Too», sınırınızı aşan demektir. "Very expensive" (çok pahalı) olan bir şeyi yine de alabilirsiniz.
  tr: «İçin», İngilizcedeki "for" edatının tersine zamirden sonra gelir. «Çok», İngilizcedeki "very" (çok) ile "too" (fazla) kelimelerinin ikisini de karşılar.
  es: Vurgu işareti «mí» (ben) ile "mi" (benim) kelimelerini ayırır. «Caro» kelimesinin r'sini titretirseniz "araba" demiş olursunuz.
  de: «Mir», "bana pahalı" sözündeki gibi tek başına yeter. «Zu» ile birlikte kimin sınırının aşıldığını söyler.
  fr: «Cher» hem "pahalı" hem de mektubun başındaki "sevgili"dir. «C'est» ardından her eşya için eril kalır.
  it: Vurgu işareti «è» (-dir) ile "e" (ve) kelimelerini ayırır. Dişil bir eşya için "cara" deyin.
  pt: '"Fazla" burada sıfattan sonra gelir. «Para» ardından "ben", «mim» olur.'
  ja: «高-» hem "yüksek" hem "pahalı" demektir. «-すぎます» (aşar) eki onu fiile çevirir.
bigger-size:
  from: 655b82
  labels: siz | sahip olmak | bir | büyük | daha | beden
  keywords: bir beden büyük, numara, dar geldi, küçük geldi, kıyafet
  glosses: you-have = sahipsiniz | it/Ha = sahipsiniz
  en: Kısa sıfatların çoğu "daha" anlamını «-er» ekiyle alır; "big" bu ekten önce g'sini ikizleştirir.
  tr: 'Buradaki Avrupa dilleri satıcıya "sizde var mı" diye sorar. Bu Türkçe cümlede beden, giysiye aittir: «bedeni» bu yüzden iyelik eki taşır.'
  es: «Talla» giysi bedenidir. Ayakkabının "número"su, öteki şeylerin "tamaño"su olur.
  de: Almanca aynı ürünün "bir numara büyüğünü" ister. "Groß", «-er» alırken o'su ö olur.
  fr: «Taille» bel de demektir; ayakkabı numarası "pointure"dür. Bir büyük beden "la taille au-dessus" olur.
  it: «Ha», kibar "sizde var mı"dır. "Daha büyük" Türkçedeki gibi iki kelimedir ama ikisi de isimden sonra gelir.
  pt: «Maior», "grande" sıfatının düzensiz üstünlük biçimidir. "Mais grande" hata sayılır.
  ja: Sıfatların üstünlük biçimi yoktur; «もっと», "daha" demektir. Türkçedeki gibi bedenin var olup olmadığını sorarsınız.
take-this-one:
  from: e74d54
  labels: ben | almak | bu
  keywords: satın almak, seçmek, karar verdim, bunu istiyorum, bu olsun
  glosses: one = olan | on = -e
  en: «'ll» o anda verilen kararı gösterir. «One», ürünün adının yerini tutar.
  tr: «Al-», İngilizcenin ayırdığı "eline almak" ile "satın almak" fiillerinin ikisini de karşılar. "Bu", nesne olunca «bunu» olur.
  es: «Me llevo», bir şeyi yanında götürmektir. Dişil bir ürün için "esta" deyin.
  de: 'Konuşma dilinde "bu" yerine çoğu kez "buradaki" denir: «das hier». Seçimi bildirmek için şimdiki zaman yeter.'
  fr: «Celui-ci» buradaki, "celui-là" oradakidir. Dişil bir ürün için "celle-ci" deyin.
  it: «Questo», "bunu" gibi tek başına durur. Şu an yapılan seçim, Türkçedeki gibi şimdiki zamanla söylenir.
  pt: «Levar» (götürmek), müşterinin "almak" fiilidir. Önündeki «vou» gündelik gelecek zamanı kurar.
  ja: «します» genellikle "yapmak"tır; «に» ardından bir seçimde karar kılmak demektir. Yemek siparişinde de kullanılır.
no-bag:
  from: 765e29
  labels: ben | -me (olumsuzluk) | ihtiyaç duymak | poşet
  keywords: torba, naylon, çanta, kasa, poşet istemiyorum
  glosses: have = sahip | fr/besoin = ihtiyaç
  en: Sayılabilen tekil isim burada, cümle olumsuz olsa da «a» alır. «Bag» kâğıt, naylon ya da deri olabilir.
  tr: Buradaki Avrupa dillerinde "ben" vardır; Türkçe cümlede hiç kişi yoktur. «Poşete» içindeki "poşet", Fransızca "pochette" kelimesinden gelir.
  es: Herhangi bir poşet kastedildiği için artikel gerekmez. İspanya'da eril "bolso" el çantasıdır.
  de: «Keine», olumsuzlukla "bir"i tek kelimede toplar. «Tüte» kâğıt ya da naylondur; sağlam çantaya "Tasche" denir.
  fr: «Pas», "ihtiyacı olmak" kalıbını ikiye böler. Kasada "pas besoin de sac" (poşete gerek yok) demek yeter.
  it: '"Bana poşet lazım değil" sözündeki gibi özne poşettir. İtalya''nın büyük bölümünde ona "busta" denir.'
  pt: «Sacola» saplı alışveriş poşeti, "bolsa" el çantasıdır. Portekiz'de "saco" denir.
  ja: Poşet "gerekmez". Birçok müşteri bunu "daijōbu desu" (böyle iyi) diye yumuşatır.
give-receipt:
  from: a23826
  labels: -ebilmek | ben | almak | artikel | fiş
  keywords: makbuz, fatura, kasa fişi, slip, ödeme belgesi
  glosses: would = geniş-zaman | could-you = -ebilir-misiniz | you = siz
  en: «Could I have», "give me" (bana ver) sözünden çok daha naziktir. «Receipt» kelimesindeki p okunmaz.
  tr: Bazı diller "verebilir misiniz" der; Türkçe "alabilir" diye sorar ve "ben"i «miyim» içine koyar. Artikelin işini «-i» görür.
  es: İspanyolca karşınızdakinin verip veremeyeceğini sorar. İngilizceden kopyalanan "¿podría tener...?" yabancı kaçar.
  de: «Könnte» soruyu açar ve «haben» fiilini sona yollar. «Bon», "Kassenbon" (kasa fişi) kelimesinin kısasıdır.
  fr: «Je» zamirini fiilden sonraya koymak çok kibar bir soru yapar. Kasa fişine "le ticket" de denir.
  it: «Potrei», "posso" kelimesinden daha yumuşaktır. «Lo», s ve bir ünsüzden önceki eril artikeldir.
  pt: Karşınızdakinden vermesini istersiniz; «me», «dar» önüne gelir. Brezilya'da resmî fatura "nota fiscal"dir.
  ja: «いただけます», alçak gönüllü bir "alabilmek"tir. «レシート» kasa fişidir; masraf için düzenlenen makbuz "ryōshūsho"dur.
return-shirt:
  from: e1f987
  labels: ben | istemek | iade etmek | bu | gömlek
  keywords: geri vermek, değişim, para iadesi, değiştirmek, kıyafet
  glosses: like = istemek | to = -mek | OBJ = NES. | ja/返品したい = iade-etmek-ister
  en: «Return» burada "geri vermek", nesnesiz kullanılınca "geri dönmek" demektir.
  tr: 'Buradaki Avrupa dillerindeki tek fiilin yerinde «iade» ile «etmek» vardır. Sıra da tersidir: gömlek başta, istemek sonda.'
  es: «Devolver» geri vermek, "volver" geri dönmektir. «Camisa» düğmelidir; "camiseta" tişörttür.
  de: «Zurückgeben» (geri vermek) sona gider. «Hemd» yakalı ve düğmelidir; Almanca "Shirt" tişörttür.
  fr: «Voudrais», yalın "veux" kelimesinden daha naziktir. «Chemise» sıradan, düğmeli bir gömlektir.
  it: «Restituire», geri vermenin olağan fiilidir. Mağazalar iade işlemine "il reso" der.
  pt: «Devolver», paranızı geri alacağınız anlamına gelir. Gömleği değiştirmek için "trocar" deyin.
  ja: «返品» mal iadesidir; istek «-たい» ekindedir. Sözü «が» ile açık bırakmak, "iade edecektim de" gibi ricayı yumuşatır.
anything-cheaper:
  from: b31a66
  labels: var olmak | dolgu özne | bir şey | ucuz | daha
  keywords: uygun fiyatlı, hesaplı, bütçe, ekonomik, indirimli
  glosses: has = sahip | ja/の = olan | it/C' = orada | fr/y = orada | fr/Il = dolgu-özne | de/es = dolgu-özne
  en: Sıfatlar genellikle isimden önce gelir; ama «anything» kelimesini izler.
  tr: 'İngilizce ve Almancada başta duran "var mı" kalıbı Türkçede sondadır: «var» ile «mı». Sıfat da "bir şey"den önce gelir.'
  es: «Hay» tek kelimeyle "var" demektir. «Algo», "bir şey" gibi soruda da düz cümlede de aynıdır.
  de: «Etwas» ardından sıfat isimleşir ve büyük harf alır. «Günstig-» hesaplı demektir; "billig" kalitesizliği sezdirebilir.
  fr: Fransızcada "ucuz" için gündelik tek bir kelime yoktur; «moins cher» (daha az pahalı) denir. İsimsiz de kullanılabilir.
  it: «Qualcosa» sıfattan önce «di» ister. «Economico», "ucuz" için olağan kelimedir.
  pt: Brezilyalılar "var" için öznesiz «tem» (sahiptir) kullanır. Portekiz'de ve resmî yazıda "há" denir.
  ja: Sıfattan sonra «の», "daha ucuzu" sözündeki ek gibi ismin yerini tutar.
in-blue:
  from: 5b54c9
  labels: o | bulunmak (mevcut) | -de | mavi
  keywords: renk, başka renk, stok, mevcut, lacivert
  glosses: has = sahip
  en: Ortada gelen bir şey yoktur. «Come in», ürünün hangi renk ve bedenlerde üretildiğini anlatan mağaza sözüdür.
  tr: 'Buradaki Avrupa dilleri rengi "-de" anlamında bir edatla söyler. Türkçe, Japonca gibi rengi ürüne mal eder: «-si» onu "mavi olanı" yapar.'
  es: Ürünler, İngilizcedeki gibi bir renkte "gelir". Satıcıya "¿lo tiene en azul?" diye de sorabilirsiniz.
  de: «Gibt es», "var mı" demektir; ürün «das» olur. «In» ardından renk isimleşir ve büyük harf alır.
  fr: Fransızca, ürünün mavi olarak "var olup olmadığını" sorar. «En» ardından renk, ürün ne olursa olsun eril kalır.
  it: '«Blu» koyu mavidir. İtalyanlar, bizim maviyle laciverdi ayırmamız gibi, açık tonu ayrı bir renk sayar: "azzurro".'
  pt: 'Tek başına «tem», mağazada olup olmadığını sorar. Olumlu yanıt, "var" gibi aynı kelimedir: "tem".'
  ja: Tıpkı Türkçedeki gibi "bunun mavisi" istenir. «青», trafik ışığının yeşilini de anlatır.
sell-stamps:
  from: 56a5c0
  labels: siz | satmak | pullar
  keywords: posta pulu, kartpostal, postane, mektup, zarf
  glosses: some = bazı
  en: «You», dükkânın tamamıdır. Geniş zaman, genel olarak ne sattığını sorar.
  tr: 'Buradaki Avrupa dilleri çoğul kullanır; Türkçede genel olarak mal, tekil ve eksiz kalır: «pul».'
  es: Çoğul «-en» ile dükkânın bütün çalışanlarına seslenirsiniz. Pula İspanya'da "sellos", Meksika'da çoğu kez "timbres" denir.
  de: «Ver-» ön eki, "kaufen" (satın almak) fiilini "satmak" yapar. «Brief-» mektup demektir.
  fr: Çoğul isim burada «des» ister; Türkçenin tersine, yalın kalamaz. Fransa'da pul genellikle "tabac" denen tütüncüde satılır.
  it: 'İtalyanlar, içeride tek satıcı olsa bile dükkâna çoğu kez çoğulla seslenir: «-ete».'
  pt: Çoğul «vocês» ile soruyu dükkânın bütününe sorarsınız. Tekil "você" ise karşınızdaki satıcıya seslenir.
  ja: «-ています», "satıyor musunuz" gibi düzenli satışı sorar. Yalın "urimasu ka", "satar mısınız" demek olurdu.
kilo-apples:
  from: b8e7f1
  labels: bir | kilo | elmalar | lütfen
  keywords: meyve, pazar, manav, tartmak, kilogram
  en: «Of» ölçüyü mala bağlar. ABD'de "pound" ile tartılır; bir kilo yaklaşık 2,2 pound eder.
  tr: İngilizce, İspanyolca ve Fransızca burada edat ve çoğul kullanır. Türkçede ölçüden sonra isim yalın ve tekil kalır.
  es: «Un», "bir" gibi hem artikel hem sayıdır. Yarım kilo için artikelsiz "medio kilo" deyin.
  de: Türkçedeki gibi mal, ölçüyü edatsız izler. "Apfel" kelimesini çoğul «Äpfel» yapan yalnızca iki noktadır.
  fr: Miktar "des" değil, yalın «de» alır. «Pommes» ardına "de terre" eklerseniz patates alırsınız.
  it: 'İtalyanca k sesini burada ch ile yazar: «chilo». «Mele», elmalar demektir.'
  pt: Brezilyalılar meyve sebzeyi çoğu kez bizim gibi tekil söyler. «Quilo» qu ile yazılır ama simgesi yine kg'dir.
  ja: Önce mal söylenir; miktar «を» ardından gelir. «キロ» hem kilogram hem kilometre için kullanılır.
when-close:
  from: c9fb0d
  labels: -de | ne | saat | siz | kapatmak
  keywords: çalışma saatleri, kapanış, kaça kadar açık, ne zaman, mesai
  glosses: when = ne-zaman
  en: 'Soruda "at" genellikle atılır; ama yanıtta vardır: "at six" (altıda).'
  tr: 'İspanyolca, Fransızca ve İtalyanca "hangi saatte" der; Türkçe sayıyı sorar. Edatın yerindeki «-ta», yanıtta da kalır: "beşte".'
  es: Saat için "tiempo" değil, «hora» denir. Çoğul «cierran» ile bütün çalışanlara seslenirsiniz.
  de: «Wann» (ne zaman), "saat kaçta" yerine de geçer. Konuşmada "wann machen Sie zu?" da duyarsınız.
  fr: Konuşma dilinde soru sözleri sonda, yanıtın geleceği yerde kalır.
  it: Çoğul «-ete» ile bütün çalışanlara seslenirsiniz. Birçok küçük dükkân öğlen de kapanır; size iki ayrı kapanış saati söyleyebilirler.
  pt: «Horas» soruda bile çoğuldur. Brezilyalılar özenli "a que horas" sözündeki "a"yı çoğu kez atar.
  ja: '«閉まります», "kapanır" demektir. Birinin bir şeyi kapatması başka bir fiildir: "shimemasu".'
suits-you:
  from: 3247e2
  labels: o | renk | yakışmak | sana
  keywords: iltifat, çok yakışmış, seni açmış, kıyafet, şık
  glosses: pt/você = sen
  en: «Suits» yakışmak, "fits" ise bedenin uymasıdır. İngilizler "colour" yazar.
  tr: 'İtalyanca "iyi durmak", Fransızca "iyi gitmek" der; Türkçede bunun ayrı bir fiili vardır. Renk kişiye yönelir: «sana».'
  es: Renk sizde "iyi durur". Bir giysi için «queda bien», bedeninin uyduğunu da anlatabilir.
  de: Yakışan şey "size durur". Konuşurken «die» artikeli "o" anlamını da verir.
  fr: Renk, Türkçede de dendiği gibi "size iyi gider". «Cette» hem "bu" hem "o" demektir.
  it: «Ti sta bene» giysi için iltifattır. Bir aksilikten sonra aynı söz "oh olsun" demektir.
  pt: Renk, iki giysinin uyuşması gibi "sizinle uyuşur". «Cor» dişildir; bu yüzden «essa» denir.
  ja: «その» dinleyenin yakınındaki şeyi gösterir; "sana" demeye gerek kalmaz. Samimi konuşmada ekin yerini bir durak alır.
cash-only:
  from: 9914ce
  labels: biz | sadece | kabul etmek | nakit
  keywords: kart geçmiyor, peşin, ödeme, para, bozuk para
  glosses: do = etmek | but = ancak
  en: «Only», «cash» kelimesini sınırlasa da fiilin önünde durur. Levhalarda kısaca "cash only" yazar.
  tr: Buradaki Avrupa dillerindeki tek fiilin yerinde «kabul» ismiyle bir yardımcı fiil vardır. "Biz", en sondaki «-uz» ekidir.
  es: «Efectivo» isim olarak nakittir; bankacılıktaki "efektif" gibi. Nakit ödemek "pagar en efectivo" olur.
  de: «Bargeld», "çıplak para" demektir; barla ilgisi yoktur. Levhalarda "nur Barzahlung" yazar.
  fr: '«N''» ile «que» birlikte "sadece" demektir: nakitten başkasını kabul etmiyoruz. «Espèces», "türler" anlamına da gelir.'
  it: «Contanti» çoğuldur ve "contare" (saymak) fiilinden gelir. «Solo», sınırladığı kelimenin hemen önünde durur.
  pt: «Dinheiro» genel olarak "para" demektir; ama kasada banknot ve madeni para anlaşılır.
  ja: 'Dükkân bir olguyu bildirir: ödeme yalnızca nakittir. «のみ», gündelik "dake" kelimesinin resmî ikizidir.'
wrap-it:
  from: ebc84e
  labels: -ebilmek | siz | paketlemek | onu
  keywords: hediye paketi, sarmak, ambalaj, paket kâğıdı, hediye
  glosses: would = geniş-zaman
  en: «Wrap» kelimesindeki w okunmaz. Kâğıt ve kurdele istiyorsanız "gift-wrap" (hediye paketi) deyin.
  tr: Buradaki öteki dillerdeki tek fiilin yerine Türkçede "paket yapılır" ve nesne söylenmez. Aynı söz lokantada da işe yarar.
  es: «-lo» mastara bitişir; dişil bir ürün için "-la" olur. Hediye paketi için "para regalo" ekleyin.
  de: «Einpacken» poşete koymak da olabilir. Hediye paketi için önüne "als Geschenk" ekleyin.
  fr: «L'», «pouvez» önüne değil, ait olduğu fiilin önüne gelir. Hediye paketi için "un paquet cadeau" isteyin.
  it: Fiil, "carta" (kâğıt) kelimesinden türer; tam olarak "kâğıtlamak" demektir.
  pt: Brezilya'da konuşurken nesne atılır; "embrulhá-lo" kitabi kaçar. Hediyeyse "para presente" ekleyin.
  ja: '"-ebilmek" satıcıya değil, konuşana aittir. «もらえます», paketleme iyiliğini alıp alamayacağınızı sorar.'
bought-yesterday:
  from: 285acc
  labels: ben | satın almak | onu | dün
  keywords: satın aldım, alışveriş, iade, fiş, değişim
  glosses: en:bought = satın-aldı | pt:bought = satın-aldım | ja:bought = satın-aldı
  en: «Yesterday» gibi bitmiş bir zaman basit geçmiş ister. Onunla "I have bought" kullanılamaz.
  tr: Buradaki öteki dillerde satın almanın ayrı bir fiili vardır. Türkçede "satın" çoğu kez atılır; «aldım» yeter.
  es: 'Cümle, Türkçedeki gibi nesnesiyle açılır: «lo». Vurgulu «-é» hem "ben"i hem geçmişi taşır.'
  de: Konuşma dilinde «gestern» ile bile birleşik geçmiş kullanılır. İki parçası cümlenin kalanını arasına alır.
  fr: «L'» ürünün cinsiyetini gizler; ama fiil bunu yazıda gösterir. Dişil bir ürün için "achetée" yazılır.
  it: '"Lo" zamiri, h''si okunmayan «ho» önünde «l''» olur. Dişil bir ürün için ortaç "comprata" olur.'
  pt: 'Eşya göz önündeyse Brezilyalılar çoğu kez "onu" demez. Portekiz''de söylenir: "comprei-o ontem".'
  ja: '"Dün aldım" gibi, bir zaman sözüyle fiil tam cümledir. «昨日» ek almaz; «-ました» kibar geçmiş zamandır.'
give-discount:
  from: 9b4f5c
  labels: -ebilmek | siz | vermek | bana | bir | indirim
  keywords: pazarlık, ucuz, iskonto, son fiyat, ikram, fiyat kırmak
  glosses: me = bana | would = geniş-zaman | do = yapmak
  en: 'İndirim için "yapmak" yerine "vermek" denir. «Give» art arda iki nesne alır: edatsız olarak önce kişi, sonra şey.'
  tr: İngilizce ve Almancada indirim "verilir"; Türkçede "yapılır". «İndirim» isteyenin kim olduğu bellidir; "bana" demek gerekmez.
  es: Türkçedeki gibi indirim "yapılır". Pazarda "una rebaja" da isteyebilirsiniz.
  de: Alıcı «mir», verilen şeyden önce gelir. «Rabatt», ödemeden önce fiyattan düşülen indirimdir.
  fr: Birine "fiyat yapmak", Türkçedeki gibi fiyatı düşürmektir. İndirimin resmî adı "réduction"dur.
  it: Türkçedeki gibi indirim "yapılır"; bizdeki "iskonto", «sconto» kelimesinden gelir. "Un", s ve bir ünsüzden önce «uno» olur.
  pt: Brezilyalılar «desconto» kelimesini çoğu kez "descontinho" diye yumuşatır. İndirim genellikle "à vista" (peşin) ödeyene yapılır.
  ja: «値引き», "fiyattan çekme" demektir. Japonya'da bit pazarları ve elektronik mağazaları dışında pazarlık enderdir.
real-leather:
  from: f07444
  labels: olmak | bu | gerçek | deri
  keywords: hakiki, sahte, suni, orijinal, malzeme, taklit
  en: Malzeme adı burada artikel almaz. İnsanlar «real» der; etiketlerde ise "genuine" (hakiki) yazar.
  tr: Soruyu sıra değil, kuşkulanılan şeyi izleyen «mi» kurar. İngilizce ve Almancanın tersine «deri» canlının teni de demektir.
  es: «Auténtico» isimden sonra gelir. Meksika ve İspanya'da ince deriye genellikle, ten anlamına da gelen "piel" denir.
  de: Önünde artikel olmadığı için «echtes», «Leder» kelimesinin cinsiyetsiz olduğunu «-es» ekiyle gösterir.
  fr: Malzeme adı burada «du» ister. «Vrai» isimden önce "hakiki", isimden sonra "doğru" demektir.
  it: «Pelle», "deri" gibi hem ten hem yumuşak deridir. Taban ve kemerdeki köseleye "cuoio" denir.
  pt: «Legítimo» burada "yasal" değil, "hakiki" demektir ve sona gelir. Portekiz'de deri ürünler genellikle "de pele" olur.
  ja: «本» en çok "kitap" diye bilinir; ön ek olarak ise "hakiki" demektir. «革» deridir.
sold-out:
  from: a63978
  labels: her şey | olmak | tükenmiş
  keywords: stokta yok, kalmadı, bitti, satıldı, mevcut değil
  en: «Out», "run out" sözündeki gibi "hiç kalmayana kadar" anlamını katar.
  tr: Buradaki Avrupa dilleri durumu bildirir; Türkçe olayı anlatır. «Tükendi» tek başına yeter; satıştan söz edilmez.
  es: «Agotado», tükenen mal için söylenir. Bir insan için, Türkçedeki gibi "tükenmiş, bitkin" demektir.
  de: Kelime "satılmış" ile "sonuna kadar" parçalarından oluşur; ikincisi, «aus-», başa gelir.
  fr: «Épuisé», suyu çekilmiş gibi, "puits" (kuyu) kelimesinden gelir. Biletleri biten gösteri için "complet" denir.
  it: Fiil öznesinden önce gelir. «Tutto esaurito», dolu tiyatro ya da otelin levhasında da yazar.
  pt: '«Esgotado», "gota" (damla) kelimesinden türer: son damlasına kadar bitmiş. «Tudo» fiilden sonra gelmeyi sever.'
  ja: «売り切れ», "satmak" ve "tükenmek" fiillerinden oluşan bir isimdir. İçecek bitince otomatlarda bu yazı yanar.
who-is-next:
  from: 8e6da0
  labels: kim | olmak | sıradaki
  keywords: kuyruk, sıra, sıra kimde, beklemek, gişe
  glosses: turn = sıra
  en: «Next» artikelsiz ve isimsiz, tek başına durur. «Who's», "whose" (kimin) ile aynı okunur.
  tr: 'İngilizce ve Almancada "sonraki" denir. Türkçe kişiyi eklerle kurar: "sıra", «-da-» ve «-ki»; soru kelimesi de sondadır.'
  es: 'İspanyolca fiil kullanır: kim izliyor? İspanya''da kuyruğa giren "¿quién es el último?" (son kim?) diye sorar.'
  de: «Wer», "kim" demektir. «Nächste» isim gibi kullanıldığı için artikel ve büyük harf alır.
  fr: Fransızca "sıra kimde?" diye sorar. «Le tour» sıra, "la tour" ise kuledir.
  it: «Prossimo» artikel ister. Gişede "a chi tocca?" (sıra kimde?) dendiğini de duyarsınız.
  pt: «Próximo» hem "sonraki" hem "yakın" demektir. Kim olduğu bilinmiyorsa eril kullanılır.
  ja: «どなた», müşterilere yakışan saygılı "kim"dir. Gündelik kelime "dare"dir.
lend-euros:
  from: 011fa6
  labels: borç vermek | bana | on | avro
  keywords: ödünç, borç almak, para, nakit, avro
  glosses: me = bana | en/Lend = borç-ver | de/Leih = borç-ver | fr/Prête = borç-ver | pt/empresta = borç-ver | ja/貸して = borç-ver
  en: Borç vermek «lend», borç almak "borrow" olur. Birçok kişi cümleyi çevirip "can I borrow ten euros?" diye sorar.
  tr: İngilizce ve Almancada para da kitap da aynı fiille ödünç verilir. Türkçe, para için "borç", kendisi geri gelecek şey için çoğunlukla "ödünç" der.
  es: «-me» bir hece ekler; vurgu yerinde kalsın diye «préstame» vurgu işareti alır.
  de: «Euro», Türkçedeki gibi sayıdan sonra tekil kalır. "Leihen" hem borç vermek hem almaktır; hangisi olduğunu zamir gösterir.
  fr: «Dix» kelimesindeki x, «euros» önünde z okunur ve iki kelimeyi ular.
  it: «Euro» çoğulda değişmez. «-mi» (bana), arkadaşa verilen bu emrin sonuna bitişir.
  pt: Brezilya'da konuşurken cümle «me» ile açılır; resmî dil bilgisi bunu hoş görmez. Portekiz'de "empresta-me" denir.
  ja: «-て» biçimi tek başına dostça bir ricadır. Miktar ek almadan hemen onun önüne gelir.
going-to-market:
  from: 35ac0a
  labels: ben | gitmek | -e | artikel | pazar
  keywords: çarşı, alışveriş, semt pazarı, tezgâh, manav, market
  glosses: going = gitmekte | es/Voy = gidiyorum | pt/Vou = gidiyorum | ja/行って = gidip | ja/くる = gelmek
  en: «I'm going», "gidiyorum" gibi hem yolda olduğunuzu hem de çıkmak üzere olduğunuzu anlatabilir. «Market» burada pazardır.
  tr: 'Buradaki Avrupa dillerindeki edatla artikelin yerinde tek bir ek vardır: «pazara». "Pazar" aynı zamanda gün adıdır; bizim "market" ise dükkândır.'
  es: '"A" ile "el" kaynaşıp «al» olur. «Voy», ortak tek harfleri olmasa da "ir" (gitmek) fiilindendir.'
  de: «Zum», "zu dem" sözünün kaynaşmışıdır. «Gehe» yürümeyi düşündürür; arabayla ya da bisikletle "fahre" dersiniz.
  fr: '"À" edatıyla "le" artikeli kaynaşıp «au» olur; tek bir o diye okunur.'
  it: «Al», "a" ile "il" kaynaşmasıdır. «Vado», "andare" fiilinin düzensiz "ben" biçimidir.
  pt: «À» üzerindeki aksan işareti, edatla artikelin birleştiğini gösterir. «Feira» semt pazarıdır; "mercado" çoğu kez markettir.
  ja: Bir işe çıkarken "gidip geliyorum" dersiniz. «くる» döneceğinize söz verir.
pants-tight:
  from: 8b2a93
  labels: bu | pantolon | olmak | dar
  keywords: kot, sıkıyor, küçük geldi, beden, olmadı
  en: Tek bir giysi olduğu hâlde bütün cümle çoğuldur. İngiltere'de «pants» genellikle iç çamaşırıdır; orada "trousers" deyin.
  tr: 'İngilizce ve İtalyancada çoğul olan «pantolon» Türkçede tekildir. Bunu cümle yapan kelime sırasıdır: «dar» öne geçse tamlama olurdu.'
  es: «Me queda», "bana ... geliyor" gibi giysinin nasıl olduğunu anlatır. Tek pantolona «pantalón» da "pantalones" de denir.
  de: 'Tek pantolon, Türkçedeki gibi tekildir: «Hose». İngilizcede hortum demek olan "hose" ile karıştırmayın; hortum "Schlauch"tur.'
  fr: Tek pantolon tekildir; "des pantalons" birkaç tane olurdu. «Serré», az ve sert kahve için de söylenir.
  it: Tek pantolon çoğuldur; «questi» ile «stretti» de ona uyarak çoğul «-i» ekini alır.
  pt: '«Esta» (bu) ile «está» (-dir) kelimelerini yazıda vurgu işareti ayırır. «Calça» Brezilya''da tekil, Portekiz''de çoğuldur: "calças".'
  ja: «きつい» tek başına "dardır" demektir; ağır iş için de söylenir. Mağazalar «ズボン» yerine çoğu kez "pantsu" der.
spent-all:
  from: 57514a
  labels: ben | harcamak | bütün | benim | para
  keywords: beş parasız, param bitti, meteliksiz, bütçe, masraf
  glosses: en:spent = harcadı
  en: «All», «my» kelimesinden önce gelir. İngilizcede zaman geçirmek de para harcamakla aynı fiildir.
  tr: 'Aynı harf iki iş görür: m, «paramı» içinde "benim", «harcadım» içinde "ben" demektir. İngilizce ikisini de ayrı yazar.'
  es: Para "gastar" ile harcanır; zaman "pasar" ile geçirilir. Latin Amerika'nın çoğunda paraya "plata" (gümüş) denir.
  de: Harcamak, "dışarı vermek"tir. Ortacın «-ge-» eki, «aus-» ile fiilin arasına girer.
  fr: «Argent» hem para hem gümüştür. «Dépensé» zaman geçirmek için kullanılmaz; o, "passer" olur.
  it: «Soldi» (para) çoğuldur; bu yüzden «tutti», «i» ve «miei» de çoğuldur.
  pt: «Todo» isimle kullanılır ve genellikle «o» artikelini getirir. İsim yoksa "gastei tudo" (hepsini harcadım) denir.
  ja: Para harcamak, "kullanmak" fiiliyle söylenir. «-ちゃった» eki, paranın gittiğini ve biraz pişman olduğunuzu ekler.
think-about-it:
  from: 75a612
  labels: ben | düşünmek | hakkında | o
  keywords: karar vermek, kararsızım, belki, emin değilim, sonra
  glosses: de/darüber = onun-hakkında | de/nach = ön-ek | fr/y = onun-hakkında | it/Ci = onun-hakkında
  en: «Think about», bir şeyi ölçüp biçmektir. Mağazada çoğu kez, almadan çıkmanın kibar yoludur.
  tr: Buradaki Avrupa dilleri neyi düşüneceğini de söyler; Türkçe bunu atar. Gelecek zaman yerine «-eyim» gelir, «biraz» da sözü yumuşatır.
  es: Bir kararı tartarken, Türkçedeki gibi edatsız "onu düşünürsünüz". "Pensar en" ise daha çok aklından geçirmektir.
  de: «Darüber», "onun hakkında" demektir. «Nach», düşünmeyi "üzerinde kafa yormak" yapar.
  fr: Tek harfli «y», "onun hakkında" yerine geçer. Bir seçimi tartmak "penser" değil, «réfléchir» olur.
  it: '«Ci» "onun hakkında", «-ò» "-eceğim" demektir. "Ci penso io" sözüne dikkat: "ben hallederim" anlamına gelir.'
  pt: '«Nisso», "em" ile "isso" kaynaşmasıdır: kelimesi kelimesine "onda düşüneceğim" denir. Mağazada çoğu kez «vou pensar» yeter.'
  ja: «-おきます», işi ilerisi için yapma anlamını katar. Satıcı bunu genellikle kibar bir hayır diye anlar.
handmade:
  from: 0e84f1
  labels: bu | halı | olmak | el | yapılmış
  keywords: kilim, el dokuması, el işi, zanaat, hatıra
  en: «Handmade», "el yapımı" sözündeki sırayla, edatsız tek bir kelimedir.
  tr: İspanyolca ve İtalyanca "elle yapılmış" der. Türkçede «el yapımı», sondaki «-ı» ile bağlanan iki isimdir; «halı» ile kilim de ayrılır.
  es: «Hecha», Arapçadan gelen dişil «alfombra» kelimesine uyar. «Está» onu emeğin sonucu olarak sunar.
  de: 'Birleşik kelimenin sırası Türkçedeki gibidir: el, yapılmış. Satıcı "handgeknüpft" (elde düğümlenmiş) de diyebilir.'
  fr: «Fait main», satıcıların ve etiketlerin kullandığı, "fait à la main" sözünün kısasıdır.
  it: «A mano» artikel almaz. «Fatto» eşyaya uyar; çanta için "fatta a mano" denirdi.
  pt: «Feito», "fazer" fiilinin düzensiz ortacıdır. «Tapete» serilen halıdır; duvardan duvara olanına Brezilya'da "carpete" denir.
  ja: Bu birleşik kelimede "tsukuri" (yapım) yumuşayıp "zukuri" olur. «手作り», ev yapımı yemek için de kullanılır.
second-is-free:
  from: 78aafd
  labels: artikel | ikinci | olmak | bedava
  keywords: bir alana bir bedava, kampanya, ücretsiz, promosyon, indirim
  glosses: one = olan | fr/offert = hediye
  en: «One» burada sayı değildir; "ikincisi" kelimesindeki ek gibi ismin yerini tutar. «Free» hem "bedava" hem "özgür" demektir.
  tr: '"İki", «-nci-» ile sıra sayısı olur; «-si» de artikelin işini görüp "onlardan" der. «Bedava» fiilsiz yüklem olur.'
  es: Bedava «gratis», boş ya da serbest ise "libre" olur. Levhalarda bu kampanya "2x1" diye geçer.
  de: Artikel, söylenmeyen ürünün cinsiyetine uyar; "der" ya da "die" de olabilir. «Gratis» yerine "kostenlos" da denir.
  fr: Mağazalar düz "gratuit" (bedava) yerine «offert» (hediye) demeyi sever. Burada "satışa sunulmuş" anlamına gelmez.
  it: «Gratis» hiç ek almaz. Restoranda «il secondo» ana yemek olurdu.
  pt: «Segundo» kelimesinin ürün yerine geçmesi için artikel yeter. Konuşurken «grátis» yerine çoğu kez "de graça" denir.
  ja: «-目», "-nci" gibi «二つ» (iki tane) sözünü "ikinci" yapar. «無料», "ücretsiz" gibi "yok" ve "ücret" ile yazılır.
where-fitting-room:
  from: 62b06a
  labels: nerede | olmak | artikel | deneme kabini
  keywords: soyunma kabini, prova odası, denemek, kıyafet, giyinme odası
  glosses: en/is = -dir | es/está = -dir | de/ist = -dir | fr/est = -dir | it/è = -dir | ja/です = -dir
  en: «Fitting room», giysinin olup olmadığına baktığınız yerdir. Amerikalılar "dressing room", İngilizler "changing room" da der.
  tr: İki ismi edat değil, «-i» eki bağlar. «Nerede», İngilizce "where" kelimesinin tersine sona gelir ve fiil istemez.
  es: «Probador», "probar" (denemek) fiilinden türer. Bir şeyin yeri "es" ile değil, «está» ile sorulur.
  de: «Wo», "nerede" demektir. «Umkleidekabine», "umkleiden" (üst değiştirmek) fiilinden gelir; çoğu kez "Umkleide" diye kısalır.
  fr: Türkçenin tersine önce kabin, sonra amacı söylenir. «Essayage», "essayer" (denemek) fiilindendir.
  it: «Camerino» küçük bir "camera", yani odacıktır; oyuncuların soyunma odasına da denir. "Dove", «è» önünde e'sini yitirir.
  pt: Sabit bir yer, başka yerde "kalır" demek olan «fica» ile söylenir. «Provador», "provar" (denemek, tatmak) fiilinden gelir.
  ja: «試着室», "denemek", "giymek" ve "oda" ile yazılır. «どこ» yanıtın geleceği yerde, «です» önünde kalır.
pretty-but-small:
  from: 2ff54f
  labels: o | olmak (güzel) | güzel | ama | olmak (küçük) | küçük
  keywords: şirin, hoş, beden, dar, kıyafet, ufak
  en: '«But» ardındaki tam cümlecik kendi öznesini ister; «it''s» bu yüzden iki kez gelir. İkincisi atılabilir: "it''s pretty but small".'
  tr: Her sıfat, öznesiz ve fiilsiz tam bir cümleciktir. «Ama» aralarında durur ve Almanca "aber" bağlacının tersine virgül istemez.
  es: «Pero» bir kusur ekler. Öteki "ama" olan "sino", "büyük değil, küçük" sözündeki gibi bir olumsuzu düzeltir.
  de: «Aber» ardından «es ist» yinelenmeyebilir. Yine de «aber» önüne virgül konması zorunludur.
  fr: «Mais», her biri kendi «c'est» sözünü taşıyan iki cümleciği bağlar. «C'est» ardından iki sıfat da her ürün için eril kalır.
  it: «Ma» iki cümleciği bağlar; ikisi de özne zamiri istemez. Dişil bir ürün için "carina" ve "piccola" deyin.
  pt: «Mas» "ama", "mais" ise "daha" demektir. Brezilya'nın büyük bölümünde ikisi aynı okunur.
  ja: Burada «です» ardından «が» özneyi göstermez, "ama" demektir. İlk cümleciği kapatır; durak ondan sonra gelir.
buy-if-fits:
  from: c0fd0d
  labels: ben | satın almak | onu | -se | o | uymak
  keywords: beden, denemek, kıyafet, uyarsa, satın almak
  glosses: future = geniş-zaman
  en: İki cümlecik de geleceği anlatır; ama yalnızca temel cümle «'ll» alır. «If» ardından fiil burada geniş zamanda kalır.
  tr: Koşul başa gelir; "eğer" bağlacının yerinde «-sa» vardır. İngilizce ve Almancadaki "uymak" fiilinin işini de «olur-» görür.
  es: Vurgu işareti olmayan «si» "eğer", "sí" ise "evet" demektir. İki cümlecikten biri başa gelebilir; ikisinde de şimdiki zaman yeter.
  de: «Wenn» hem "-sa" hem "-ınca" demektir ve fiilini yan cümlenin sonuna yollar. Önündeki virgül zorunludur.
  fr: '«Si» ile kurulan bu koşul gelecek zaman değil, şimdiki zaman alır. Uyan giysi "size gider": «ça me va».'
  it: «Se» "eğer" demektir; "sì" (evet) ile karıştırmayın. İki cümlecikten biri başa gelebilir; ikisinde de şimdiki zaman yeter.
  pt: Koşul çoğu kez Türkçedeki gibi başa gelir. «Se» ardından «servir» mastar gibi görünür ama dilek kipinin gelecek zamanıdır.
  ja: Koşul başa gelir ve "-sa" gibi «-ば» ekiyle kapanır. Uyan, giysi değil bedendir.
