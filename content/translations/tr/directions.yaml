find-restroom:
  from: 75a1eb
  labels: ben | aramak | artikel | tuvalet
  keywords: lavabo, WC, tuvalet nerede, banyo, hela
  en: «For», bakmayı aramaya çevirir. Amerikalılar, bizim "lavabo" dememiz gibi, "toilet" demekten kaçınır; İngilizler rahatça söyler.
  tr: Artikel yoktur; belli bir tuvaletin arandığını «-i» eki gösterir. O olmasa herhangi bir tuvalet iş görürdü.
  es: «Busco» nesnesini edatsız alır. İçinde banyo olmasa da «el baño» denir; İspanya'da "los aseos" da kullanılır.
  de: «Toilette» demek hiç ayıp değildir. "Badezimmer"i sorarsanız yıkanmak istediğiniz sanılabilir.
  fr: Fransa'da tek bir tuvalet olsa bile «les toilettes» çoğuldur.
  it: «Cerco» nesnesini edatsız alır. «Bagno», "banyo" diye okunur; bizdeki kelime buradan gelir.
  pt: «Estou procurando», "arıyorum" demektir. Portekiz'de «banheiro» yerine "casa de banho"yu sorun.
  ja: «トイレ», İngilizce "toilet" kelimesinden kısaltılmıştır. "Lavabo" gibi daha ince bir söz "otearai", yani el yıkama yeridir.
turn-left:
  from: d135b5
  labels: dönmek | sol | -de | artikel | köşe
  keywords: kavşak, sapmak, sokak, taksi, şoför
  glosses: you = siz | off = ön-ek | through = -den | en/Turn = dönün | es/Gire = dönün | fr/Tournez = dönün | it/Giri = dönün | pt/Vire = dönün | ja/曲がって = dönün
  en: «Left», fiili edatsız izler. Türkçenin tersine önce yön, en sonda yer söylenir.
  tr: Buradaki Avrupa dilleri "köşede" der; bu Türkçe cümlede köşe «-den», yön «-a» alır. Fiil de sona kadar bekler.
  es: «Esquina», sokak köşesi gibi dış köşedir. Odanın iç köşesine "rincón" denir.
  de: '"Abbiegen" (sapmak) fiili ikiye ayrılır; yer de yön de iki parçanın arasında kalır.'
  fr: «À gauche» artikel almaz. «Coin» köşe demektir; İngilizce "coin" ise madeni paradır.
  it: «Giri» kibar emirdir; arkadaşa "gira" denir. «Angolo» hem köşe hem açıdır.
  pt: 'İki küçük kelimede birer artikel gizlidir: «à», "a" ile "a"; «na» ise "em" ile "a" kaynaşmasıdır.'
  ja: Bu hareket fiiliyle «を» nesneyi değil, "köşeden" sözündeki gibi geçilen yeri gösterir.
far-from-here:
  from: 478511
  labels: olmak | o | uzak | -den | bura
  keywords: mesafe, yakın mı, ne kadar uzak, yürüme mesafesi, yol
  glosses: lies = kalır
  en: «Far» en çok sorularda ve olumsuz cümlelerde kullanılır. Olumlu yanıt çoğu kez "it's a long way" olur.
  tr: Buradaki Avrupa dillerindeki edatın yerinde, "bura" kelimesine gelen «-dan» vardır. Özne de fiil de gerekmez.
  es: «Queda», "uzakta mı kalıyor?" sorusundaki gibi "kalır" demektir ve yer bildirir. "Está" da olur.
  de: «Weit» burada uzaklığı ölçer. İngilizce "wide" kelimesine benzese de geniş bir cadde için "breit" denir.
  fr: '"Ce" de "de" de ünlüden önce e''sini yitirir; böylece beş kelime üç kelime gibi söylenir.'
  it: Uzaklık "di" ile değil, «da» (-den) ile ölçülür. İstasyon gibi dişil bir yer için "lontana" diye sorun.
  pt: '«Daqui», "buradan" gibi tek kelimedir: "de" ile "aqui" kaynaşmıştır. «Longe» uzak, "longo" uzun demektir.'
  ja: «から», "-dan" gibi başlangıç noktasını izler. «遠い» tek başına yüklem olur.
am-lost:
  from: 07a976
  labels: ben | olmak | kaybolmuş
  keywords: yolumu kaybettim, yardım, harita, neredeyim, yolu şaşırdım
  en: «Lost», içinde bulunduğunuz durumdur. «'m» düşerse "I lost", "yenildim" demek olur.
  tr: İngilizce ve İspanyolca "kaybolmuş durumdayım" der; Türkçe tek fiille olayı bildirir. Aynı fiil anahtarlar için de kullanılır.
  es: Kadınlar "perdida" der. "Me perdí" (kayboldum) da aynı ölçüde yaygındır.
  de: '«Ver-» burada ters giden bir eylemi gösterir: yürürken yolu şaşırmışsınızdır. Arabadaysanız "verfahren" denir.'
  fr: «Suis» ile kaybolmuşsunuzdur; "j'ai perdu" ise "yenildim" demektir. Kadınlar "perdue" yazar.
  it: İtalyanca "kendimi kaybettim" der ama burada yolunu şaşırmayı kasteder. Dönüşlü fiiller geçmişi "olmak" ile kurar. Kadınlar "persa" der.
  pt: Konuşurken «estou» çoğu kez "tô" diye kısalır. Kadınlar "perdida" der.
  ja: «道に», şaşırdığınız şeyin yol olduğunu belli eder. Fiil tek başına "kararsız kaldım" anlamına gelebilir.
go-straight:
  from: 2cceeb
  labels: gitmek | düz
  keywords: ileri, doğru, devam edin, sapmadan, düz gitmek
  glosses: you = siz | all = tam | en/Go = gidin | de/Gehen = gidin | fr/Allez = gidin | it/Vada = gidin | ja/行って = gidin
  en: «Ahead» burada «straight» kelimesini pekiştirir ve atılabilir. İngilizler çoğu kez "straight on" der.
  tr: İngilizce ve Fransızca pekiştirmek için ayrı bir kelime ekler. Türkçe «-düz» kelimesinin başını «düm-» diye yineler.
  es: 'Son ünlüye dikkat edin: «derecho» düz, "a la derecha" sağa demektir. İspanya''da "todo recto" denir.'
  de: «Gehen», dinleyenin yürüdüğünü varsayar. Sürücüye "fahren Sie geradeaus" deyin.
  fr: «Droit» kelimesindeki t okunmaz. "À droite" sözündeki gibi t duyuyorsanız sizi sağa gönderiyorlardır.
  it: «Sempre» (hep), sapmadan devam etmenizi söyler. «Vada», "andare" fiilinin kibar emridir.
  pt: '"Öne doğru" devam edersiniz. Brezilyalılar "vai reto" (düz git) da der.'
  ja: Kazançlı çıkan dinleyen olsa da yol tarifi bile «ください» (lütfen) ile biter. Yalın emir kaba kaçardı.
show-on-map:
  from: 3317f1
  labels: göstermek | bana | -de | artikel | harita
  keywords: konum, işaret etmek, nerede, güzergâh, kroki
  glosses: me = bana | you = siz | en/Show = gösterin | de/Zeigen = gösterin | fr/Montrez = gösterin | it/mostri = gösterin | pt/mostre = gösterin | ja/教えて = öğretin
  en: Gösterilecek şeyden söz edilmez; Türkçe cümlede de böyledir. «Me», onu görecek olan kişidir.
  tr: İngilizcedeki "on" edatının işini «-da» görür. «Bana» ve harita, İngilizcedekinin tersine fiilden önce gelir.
  es: «-me» emrin sonuna bitişir. «Mapa», a ile bitse de erildir.
  de: 'Almanca burada gösterilecek şeyi de söyler: «es» (onu). «Karte» kart, bilet ya da menü de olabilir.'
  fr: Olumlu emirden sonra "me", «moi» olur. Şehir haritasına «plan», bölge haritasına "carte" denir.
  it: Zamirler kibar emirden önce gelir; "mi", «lo» önünde «me» olur.
  pt: Brezilyalılar cümleye rahatça «me» ile başlar. Portekiz'de "mostre-me" denir.
  ja: Yol tarif etmek, "öğretmek" anlamına da gelen fiille söylenir; «で» haritayı araç yapar. "Misete" ise bir şeyi görmek istediğinizi söylerdi.
how-to-beach:
  from: 91e6fb
  labels: nasıl | ben | ulaşmak | -e | artikel | plaj
  keywords: sahil, deniz, kumsal, yol, ulaşım, nasıl gidilir
  glosses: would = geniş-zaman
  en: «Get to», "ulaşmak" demektir. Yürüyerek de olsa araçla da olsa yolu sorar.
  tr: İngilizcede soru kelimesi baştadır; Türkçede «nasıl» fiilin yanında kalır; varış yeri, «plaja», öne geçer. "Plaj", Fransızca "plage" kelimesinden gelir.
  es: İspanyolca nasıl "vardığınızı" sorar. "¿Cómo se llega?" (nasıl gidilir?) da aynı ölçüde yaygındır.
  de: Almanca, ikinizin de bulunmadığı bir yere bile nasıl "geleceğinizi" sorar.
  fr: «Comment» ile yalın mastar tam bir sorudur; kimseyi anmak gerekmez.
  it: «Alla», "a" ile "la" kaynaşmasıdır. "Nasıl gidilir?" demek için "come si arriva" kullanın.
  pt: «À» üzerindeki aksan işareti, edatla artikelin kaynaştığını gösterir. Brezilyalılar konuşurken çoğu kez "na praia" der.
  ja: '"Nasıl gitsem iyi olur?" diye sorarsınız. Yön eki «へ», "he" yazılır ama tıpkı Türkçedeki gibi "e" okunur.'
can-walk:
  from: a42789
  labels: -ebilmek | ben | gitmek | yürüyerek
  keywords: yaya, yayan, yürüme mesafesi, yakın mı, uzak mı
  glosses: would = geniş-zaman | get = ulaşmak | there = oraya | walking = yürüyerek | ja/行けます = gidebilir
  en: Otobüs ve araba "by" alır; yürümek ise çoğulsuz ve artikelsiz «on foot» olur. Daha kısası "can I walk there?" sorusudur.
  tr: Buradaki Avrupa dilleri "ayak" kelimesini kullanır; Türkçe, Japonca gibi fiil kullanır ve «-yerek» ekler. "Ben", soru ekinin üzerindedir.
  es: Taşıtlar "en" alır ama yürümek «a pie» olur. Birçok Latin Amerikalı "ir caminando" (yürüyerek gitmek) der.
  de: «Gehen» zaten yürümeyi düşündürür; «zu Fuß» otobüs ya da taksi istemediğinizi vurgular.
  fr: «Aller» bir varış yeri ister; küçük «y» (oraya) onun yerini tutar.
  it: İtalyancada iki ayakla gidilir; bu yüzden «piedi» çoğuldur. "In piedi" ise "ayakta" demektir.
  pt: Taşıtlar "de", ayak ise «a» alır. Brezilyalılar çoğu kez "dá para ir a pé?" (yürünür mü?) diye sorar.
  ja: 'Yeterliği tek bir ünlü verir: "ikimasu", "ikemasu" olur. «歩いて», tam olarak "yürüyerek" demektir.'
atm-nearby:
  from: 71a135
  labels: var olmak | dolgu özne | bir | ATM | yakında
  keywords: bankamatik, para çekmek, nakit, banka, civarda
  glosses: has = sahip | de:the = art. | money-machine = bankamatik | it/C' = orada | fr/y = orada | fr/Il = dolgu-özne | de/es = o | en/there = dolgu-özne
  en: «There» burada bir yeri göstermez; «is» ile birlikte "var mı" diye sorar. «ATM», "automated teller machine" sözünün kısaltmasıdır.
  tr: 'İngilizce, Almanca ve Fransızca "var" demek için birkaç kelimelik bir kalıp kullanır. Türkçede «var mı» yeter; yanıt da tek kelimedir: «var» ya da "yok".'
  es: «Hay», tek kelimeyle "var" demektir. «Cajero», "cajero automático" sözünün kısasıdır; kasiyer de olabilir.
  de: Almanca "var mı" yerine, kelimesi kelimesine "o veriyor mu" diye sorar. «In der Nähe», tam olarak "yakında" demektir.
  fr: «Il y a» (o orada sahiptir), Fransızcanın "var" sözüdür. «Distributeur», "distributeur de billets" sözünün kısasıdır.
  it: «Bancomat», bizdeki "bankamatik" gibi bir marka adıdır; bugün hem makineyi hem banka kartını anlatır.
  pt: Brezilyalılar "var" için «tem» (sahiptir) der. Portekiz'de "multibanco"yu sorun.
  ja: «あります» eşyalar için "var" demektir; insan ve hayvan için "imasu" kullanılır. «ATM» Latin harfleriyle yazılır.
second-street:
  from: 86a9d7
  labels: girmek (yola) | artikel | ikinci | sokak
  keywords: cadde, sapak, dönmek, yol, güzergâh
  glosses: you = siz | en/Take = alın | es/Tome = alın | de/Nehmen = alın | fr/Prenez = alın | it/Prenda = alın | pt/Pegue = alın | ja/入って = girin
  en: Sokağı «take» (almak), oraya sapıp devam etmektir. «Second», "two" (iki) kelimesine hiç benzemez.
  tr: Buradaki Avrupa dillerinde sokak "alınır"; Türkçede ona girilir. «İkinci» de, İngilizce "second" kelimesinin tersine, düzenli biçimde "iki" sayısından türer.
  es: «Tome» her yerde güvenlidir. İspanya'da "coja" da denir; ama bu fiil Latin Amerika'nın çoğunda müstehcendir.
  de: «Zweite», "zwei" (iki) ile "-inci" karşılığı «-te» ekinden oluşur. «Straße» kelimesindeki ß, uzun ünlüden sonra gelen s'dir.
  fr: «Deuxième», "deux" (iki) ile «-ième» ekinden oluşur. Çoğu sıfatın tersine isimden önce gelir.
  it: «Strada» genel kelimedir; adreslerde "via" kullanılır. Ara sokağa "traversa" da denir.
  pt: '"Kapmak" anlamına da gelen «pegue», Brezilya''da sokak ve otobüs için kullanılır. Tek başına «segunda» pazartesidir.'
  ja: Sokaklar, ince uzun şeylerin sayma sözü «-本-» ile sayılır. «-目», "-inci" ekinin işini görür.
on-your-right:
  from: fc3d31
  labels: o | olmak | -de | sizin | sağ
  keywords: sağ taraf, sağda, sağ kolda, konum, yön
  glosses: your = sizin | you = siz | of = -den
  en: '«Right» burada isimdir: sağ tarafınız. Aynı kelime "doğru" anlamına da gelir.'
  tr: 'İngilizcedeki dört kelimelik cümle tek kelimeye sığar: "sağ", iyelik «-ınız-» ve bulunma «-da».'
  es: «Su» kibar "sizin"dir ama "onun" da olabilir. "A mano derecha" (sağ kolda) dendiğini de duyarsınız.
  de: '«Rechts» tek başına "sağda" demektir. Taraf size ait değildir, sizden ölçülür: «von Ihnen».'
  fr: «Sur votre droite», yol üstünde yanından geçeceğiniz bir şeye uyar. «Droite» kelimesindeki t'yi okuyun.
  it: İyelik kelimesi burada artikelle kullanılır; böylece yalın "a destra", «alla Sua destra» olur.
  pt: Dinleyen kim olursa olsun «sua», dişil «direita» kelimesine uyar. Eril "direito" ise hak demektir.
  ja: «右手» aslında sağ eldir. Yol tarifinde, "sağ kolda" gibi, dinleyenin sağ tarafını anlatır.
cross-bridge:
  from: 006812
  labels: geçmek | artikel | köprü
  keywords: nehir, karşıya geçmek, karşı yaka, üzerinden, ırmak
  glosses: you = siz | en/Cross = geçin | es/Cruce = geçin | fr/Traversez = geçin | it/Attraversi = geçin | pt/Atravesse = geçin | ja/渡って = geçin | de/Gehen = gidin
  en: «Cross» edat istemez; "karşıya" anlamı zaten içindedir.
  tr: 'Artikelin işini belirtme eki görür. Ek, "köprü" kelimesinin son ünlüsüne uyar ve araya y alır: «-yü».'
  es: '"Cruzar" fiilindeki z, e önünde c yazılır. «Cruce» isim olarak kavşak demektir.'
  de: «Über die», karşıya geçişi gösterir. "Über der Brücke" köprünün yukarısında bir yer olurdu.
  fr: '"Karşıya" anlamı fiilin içindedir; «-ez» eki emri kibarlaştırır. «Pont» kelimesindeki t okunmaz.'
  it: Fiil, "attraverso" (içinden, bir uçtan bir uca) ile akrabadır. «Ponte», iki tatili birleştiren köprü izni de demektir.
  pt: 'Köprü İspanyolca, Fransızca ve İtalyancada eril, Portekizcede ise dişildir: «a ponte».'
  ja: «橋» de yemek çubuğu da "hashi" okunur. Konuşmada ikisini ses perdesi ve bağlam ayırır.
behind-church:
  from: bfb912
  labels: o | olmak | arkasında | artikel | kilise
  keywords: arka taraf, gerisinde, katedral, konum, ardında
  glosses: back = arka
  en: «Behind» tek kelimedir; karşıtı "in front of" (önünde) sözünün tersine "of" almaz.
  tr: 'Buradaki Avrupa dillerindeki edatın yerinde, Japoncadaki gibi bir isim tamlaması vardır: «kilisenin arkasında».'
  es: «Detrás», yer adından önce «de» ister; tıpkı "-in arkasında" gibi. Birçok Latin Amerikalı "atrás de" der.
  de: «Kirche» dişildir; ama bir şeyin nerede olduğu söylenirken "die", «der» olur.
  fr: «Derrière» ismini "de" olmadan, doğrudan alır. İsim olarak "popo" demektir.
  it: «Dietro la» da "dietro alla" da doğrudur. «Chiesa» kelimesindeki ch, k okunur.
  pt: «Atrás», "de" ister; o da artikelle kaynaşıp «da» olur. Bir süreden sonra gelen «atrás», "önce" demektir.
  ja: Kuruluş Türkçedeki gibidir. «裏», bir binanın ya da kâğıdın arkası gibi, bir şeyin görünmeyen yüzüdür.
follow-me:
  from: 3ad6ae
  labels: takip etmek | beni | lütfen
  keywords: bu taraftan, benimle gelin, izleyin, rehber, yol göstermek
  glosses: you = siz | en/Follow = izleyin | de/Folgen = izleyin | fr/Suivez = izleyin | it/segua = izleyin | pt/acompanhe = eşlik-edin | ja/ついてきて = takılıp-gelin
  en: Fiilden sonra "I", «me» olur. Görevliler bunun yerine çoğu kez "right this way" (bu taraftan) der.
  tr: Buradaki Avrupa dillerindeki tek fiil, Türkçede «takip» ile «edin» ikilisidir. Nesne de fiilden önce gelir.
  es: «-me» eklenince kelime uzar; vurgu ilk hecede kalsın diye yazıda vurgu işareti konur.
  de: 'Takip edilen kişi yönelme durumundadır: "mich" (beni) değil, «mir» (bana) denir.'
  fr: 'Zamir olumlu emirden sonra gelir ve kısa çizgiyle bağlanır. Düz cümlede ise önce gelir: "vous me suivez".'
  it: «Prego», "buyurun" gibi davet eder ya da sunar. "Per favore" ise bir şey isterken kullanılır.
  pt: Görevliler kendilerine eşlik etmenizi ister; bu, "me siga" (beni izleyin) sözünden daha naziktir.
  ja: Dinleyenden peşinize takılıp gelmesini istersiniz. «-きて» (gel) zaten konuşanı gösterir.
not-from-here:
  from: 2cf5be
  labels: ben | olmak | değil | -den | bura
  keywords: yabancıyım, turist, yabancısıyım, bilmiyorum, yerli
  glosses: 'tr/Buralı = Buralı : bura + -lı | not = değil'
  en: «Not», "am" fiilini yardımcı fiil olmadan izler. Yol tarif edemeyeceğinizi söylemenin olağan yolu budur.
  tr: Buradaki Avrupa dilleri "buradan değilim" der. Türkçe, "Ankaralı" kelimesindeki «-lı» ekini doğrudan "bura"ya getirir.
  es: Köken kimliğin parçasıdır; bu yüzden «soy» alır. "No estoy aquí", "burada değilim" demek olurdu.
  de: 'Nereli olunduğu söylenirken «hier» önüne «von» gelir. Şehir ya da ülke adıyla "aus" kullanılır: "aus Berlin".'
  fr: Hızlı konuşmada «ne» kaybolur; "je suis pas" da "chuis pas" diye duyulur.
  it: Memleket «di» ile söylenir. Bir yerden gelmek ise "da" ister.
  pt: «Sou», memleket gibi kalıcı nitelikler için kullanılan "olmak"tır. «Daqui» kelimesindeki d, "de" edatından kalan tek şeydir.
  ja: '"Bu civarın insanı değilim" dersiniz. «者», kendiniz için uygun, alçak gönüllü bir "kişi" sözüdür.'
which-exit:
  from: 28d06d
  labels: hangi | çıkış | -meli | ben | kullanmak
  keywords: metro, istasyon, kapı, çıkmak, nereden çıkayım
  glosses: through = -den | en/take = almak | es/tomar = almak | de/nehmen = almak | fr/prendre = almak | it/prendere = almak | pt/pegar = almak
  en: «Which» bilinen seçenekler arasından sorar ve «exit» kelimesini de kendisiyle birlikte başa çeker.
  tr: Buradaki Avrupa dillerinde çıkış "alınır"; Türkçede kullanılır. «Hangi» varken soru eki gerekmez.
  es: İsimden hemen önce "hangi" genellikle «qué» olur. İngilizce "exit" kelimesine benzeyen "éxito" çıkış değil, başarıdır.
  de: «Ausgang» yayalar için çıkıştır. Otoyol çıkışına "Ausfahrt" denir.
  fr: «Quelle», dişil «sortie» kelimesine uyar. Bu isim de "çıkış" gibi, "sortir" (çıkmak) fiilinden türer.
  it: «Devo», "zorundayım" demektir; ama bu soruda öğüt ister. «Uscita» havalimanındaki kapı da olabilir.
  pt: 'Aksan işareti, «saída» kelimesini üç heceye böler: "sa-í-da". «Qual» iki cinsiyette de aynıdır.'
  ja: Burada "-meli" karşılığı bir fiil kullanılmaz; «-ばいい», "-sa iyi olur" demektir. «出口» ise "çıkış ağzı"dır.
wrong-way:
  from: 861f3f
  labels: biz | girmek (yola) | artikel | yanlış | yol
  keywords: kaybolduk, hata, yanlış saptık, güzergâh, yolu şaşırdık
  glosses: one = insan | of = -de
  en: Seçilebilecek birçok yanlış yol olsa da İngilizce belirli artikelle «the wrong road» der.
  tr: 'İngilizce, Almanca ve Fransızcada yanlış yol "alınır"; Türkçede ona girilir. "Biz" ise geçmiş zaman ekinden sonraki tek harftir: «-k».'
  es: Yanılmak fiilin kendisidir; neyi şaşırdığınızı «de» söyler. Yanlış otobüs ya da numara için de kullanılır.
  de: «Falschen» hem "yanlış" hem "sahte" demektir. Sürücüler "wir sind falsch gefahren" (yanlış gittik) de der.
  fr: Asfaltı ne kadar iyi olursa olsun yanlış yol "kötü" yoldur. Doğru yol "la bonne route" olur.
  it: Tek fiil "yanlış yapmak" demektir; ardından isim artikelsiz gelir. Yanlış numara çevirmek "sbagliare numero"dur.
  pt: «Errado» isimden sonra gelir. Samimi "biz" olan «a gente» tekil sayıldığı için «pegou» da tekildir.
  ja: '"Yolu şaşırdık" denir. Yanlışlık fiilin içindedir; ayrıca bir sıfat yoktur.'
where-are-we:
  from: ff9dd4
  labels: nerede | olmak | biz | şimdi
  keywords: kaybolduk, konum, harita, burası neresi, yer
  glosses: one = insan | ja/どこ = nere | en/are = -iz | de/sind = -iz
  en: Soruda «are», «we» zamirinin önüne geçer. «Now», bir süredir yolda olduğunuzu sezdirir.
  tr: İngilizce ve Almancadaki özne ile fiilin yerinde «-yiz» vardır; ek doğrudan soru kelimesine gelir.
  es: «Dónde», "no sé dónde" gibi dolaylı sorularda bile vurgu işareti alır. Meksika'da «ahora» çoğu kez "ahorita" olur.
  de: «Wo», İngilizce "who" (kim) kelimesine benzer ama "nerede" demektir. "Kim" ise "wer"dir.
  fr: Samimi Fransızcada «où» fiilden sonra kalır. Aslında "orada" demek olan «là», çoğu kez "şu an" anlamına gelir.
  it: «Adesso» da "ora" da "şimdi" demektir; burada ikisi de olur.
  pt: Özne, «onde» ardından bile fiilin önünde kalır. Arkadaş arasında «está», "tá" diye söylenir.
  ja: «んだろう», "acaba" gibi yüksek sesle düşünmektir. O olmasa soru büyük olasılıkla "şimdi neredesin?" diye anlaşılırdı.
across-from-bank:
  from: 05d23a
  labels: o | olmak | karşısında | -den | artikel | banka
  keywords: karşı taraf, tam karşısı, yolun karşısı, önünde, konum
  en: Aradaki caddeden söz edilmez. İngilizler "opposite the bank" der.
  tr: 'Buradaki Avrupa dilleri edat kullanır; Türkçe, Japonca gibi bir isim tamlaması kurar: «bankanın karşısında».'
  es: «Enfrente», genellikle yolun öbür yanında, "karşıda" demektir. «Del», "de" ile "el" kaynaşmasıdır.
  de: «Gegenüber», "karşı" ile "üzerinden" kelimelerini birleştirir. Konuşurken çoğu kez «von» eklenir; özenli yazıda atılır.
  fr: «En face de», yüz yüze demektir. Aynı kaldırımda, hemen önünde ise "devant" denir.
  it: 'İtalyanca "bankanın karşısında" değil, "bankaya karşı" der: «alla». «Fronte» tek başına alın demektir.'
  pt: «Em frente» karşısında da olabilir, hemen önünde de. Yolun karşısı olduğunu belirtmek için "do outro lado da rua" ekleyin.
  ja: 'Kuruluş Türkçedeki gibidir: «向かい» (karşı) bir isimdir; «の» onu önce söylenen yere bağlar.'
write-address:
  from: 112cc6
  labels: -ebilmek | siz | yazmak | artikel | adres | bana
  keywords: not etmek, sokak, kâğıt, kalem, taksi
  glosses: would = geniş-zaman | en/me = ben | pt/mim = ben
  en: «For me» bunu bir iyilik olarak ister. «Write» kelimesindeki w okunmaz; "write down" da aynı ölçüde yaygındır.
  tr: 'Buradaki Avrupa dillerindeki ayrı yeterlik fiili Türkçede «-abil-» ekidir. O atılsa da rica yine kibardır: "yazar mısınız".'
  es: «Dirección» hem adres hem yöndür. Yol tarifi için "indicaciones" isteyin.
  de: «Auf-», yazmaya "not etmek" anlamını katar. «Können» ile kullanılınca fiiline bitişik kalır.
  fr: Bizdeki "adres", «adresse» kelimesinden gelir. Bir şeyi not etmek için "noter" de yaygındır.
  it: «Scrivere» kelimesinde vurgu ilk hecededir. «Indirizzo» hem ev hem e-posta adresidir.
  pt: «Anotar» not etmek, "escrever" genel olarak yazmaktır. Portekiz'de ev adresine "morada" denir.
  ja: «住所», "oturulan yer" demektir. Ev ya da iş yeri adresi için kullanılır; e-posta adresine "adoresu" denir.
go-down-stairs:
  from: 51da1d
  labels: gitmek | aşağı | artikel | merdiven
  keywords: alt kat, basamak, aşağı inmek, yürüyen merdiven, bodrum
  glosses: you = siz | descend = inin | en/Go = gidin | de/Gehen = gidin
  en: '"İnmek" burada iki kelimeyle söylenir: hareket «go» fiilinde, yön ise ayrı bir küçük kelimededir: «down».'
  tr: İngilizce ve Almancanın ayrıca söylediği "aşağı", fiilin içindedir. «-den» eki de çıkış noktasını değil, izlenen yolu gösterir.
  es: Yön, "inmek" gibi «baje» fiilinin içindedir; "bajo" (alçak) ile akrabadır. Yürüyen merdiven "escalera mecánica"dır.
  de: '«Treppe» tekildir: bütün merdiven. «Hin-», konuşandan uzaklaşmayı gösterir; konuşurken çoğu kez "runter" denir.'
  fr: «Descendez», "inin" gibi yönü de taşıyan gündelik bir fiildir. Tek bir «escalier» bütün merdivendir.
  it: «Scenda», "scendere" (inmek) fiilinin kibar emridir; ayrıca "aşağı" istemez. Tekil "scala" el merdiveni de olabilir.
  pt: Fiil "descer"dir. S sesi a önünde de korunsun diye «desça» biçiminde c, ç yazılır.
  ja: Fiil, "aşağı" anlamındaki «下» kanjisiyle yazılır; bunu asansör ve yürüyen merdiven levhalarında da görürsünüz.
see-tower:
  from: dabc41
  labels: sen | görmek | şu | kule
  keywords: bakmak, bina, şurada, minare, simge yapı
  glosses: you-see = görüyorsun | are = -sin
  en: «See» tam şu an için bile geniş zamanda kalır. "Can you see" de aynı anlamdadır.
  tr: Türkçede üç gösterme sözü vardır; «şu», dikkati yeni bir şeye çeker. Kuleyi ikiniz de gördükten sonra "o" denir.
  es: «-es» eki "sen" demektir. Çok uzaktaki bir kule için «esa» yerine "aquella" kullanılabilir.
  de: Göstermeyi artikel ile «da» birlikte yapar. Ders kitaplarındaki "jenen" konuşmada hemen hiç kullanılmaz.
  fr: «Cette» hem "bu" hem "şu" olabilir; uzaklığı «là-bas» ekler. Dişil «tour» kule, eril olanı ise turdur.
  it: 'Soru için «vedi» fiilini yükselen sesle söylemek yeter. Çan kulesinin ayrı bir adı vardır: "campanile".'
  pt: Brezilyalılar da bizim gibi süreklilik biçimiyle "görüyor musun" diye sorar. Konuşurken "tá vendo" diye kısalır.
  ja: Özne kuledir; görünüp görünmediğini sorarsınız. «あの», ikinizden de uzak olan şeyler içindir.
road-leads:
  from: 4939e7
  labels: nere | -e | bu | yol | götürmek
  keywords: gidiyor, sokak, patika, güzergâh, varış yeri
  glosses: en/Where = nereye | fr/Où = nereye | it/Dove = nereye | de/Wohin = nereye | es/Adónde = nereye
  en: «Where» hem "nerede" hem "nereye" demektir; sona "to" eklemek isteğe bağlıdır.
  tr: Yol İngilizce ve Almancada "götürür", Portekizcede "gider"; Türkçede ise Japoncadaki gibi "çıkar". «Nereye» yönü ekle gösterir.
  es: «Lleva», "taşır" anlamına da gelir. «Adónde», "nereye" gibi yönü içinde taşır; ayrı da yazılabilir.
  de: 'Varış yeri sorulurken soru kelimesi «-hin» alır: nereye. Yalın "wo" ise "nerede" demektir.'
  fr: «Où» hem "nerede" hem "nereye" diye sorar. Aksan işareti olmasa "ya da" demek olurdu.
  it: «Porta» burada "kapı" değil, "götürür" anlamında bir fiildir. Bütün yollar "portano a Roma".
  pt: «Para», «onde» önünde durmalıdır; sona bırakılamaz. «Estrada» şehirler arasında, "rua" şehir içindedir.
  ja: Türkçedeki gibi yolun nereye "çıktığını" sorarsınız. «道», patikadan otoyola her türlü yoldur.
shortest-way:
  from: f7ed68
  labels: hangi | yol | olmak | artikel | kısa | en
  keywords: kestirme, en hızlı, güzergâh, en yakın, direkt
  glosses: en/shortest = en-kısa | de/kürzeste = en-kısa
  en: '«-est» eki "en" demektir. «The shortest», «way» yinelenmeden tek başına durabilir: en kısası.'
  tr: '"En" için Fransızca artikele, İngilizce burada eke başvurur; Türkçede «en» yeter. Soru kelimesi de başta değil, sondadır.'
  es: İspanyolcada ayrı bir "en" yoktur. «El» artikeli, «más corto» (daha kısa) sözünü "en kısa" yapar.
  de: '"Kurz" sıfatı «-este» ekini alırken u''su da ü olur.'
  fr: Artikel iki kez gelir. «Plus court» (daha kısa) sözünü "en kısa" yapan, ikinci «le» kelimesidir.
  it: «Qual è» kesme işaretsiz yazılır. «Più» kelimesini "en" yapmak için tek bir «la» artikeli yeter.
  pt: «Mais» hem "daha" hem "en" demektir. «Curto» uzunluk içindir; kısa boylu birine "baixo" denir.
  ja: Kısa yol, "yakın" yoldur. «一番» (bir numara), sıfata "en" anlamını katar.
must-turn-back:
  from: b39302
  labels: biz | -meli | dönmek | geri
  keywords: dönmeliyiz, U dönüşü, yanlış yol, geriye, dönüş
  glosses: have = sahip | we-have = sahibiz | has = sahip | to = -mek | that = ki | one = insan | return = dönmek | es/regresar = geri-gitmek | pt/voltar = geri-dönmek
  en: «Turn back», geldiğiniz yoldan dönmektir. Bu anlamda «have to», "hafta" kelimesini andıran bir sesle söylenir.
  tr: Buradaki Avrupa dillerinde özne "biz"dir. Türkçede gerekli olan dönüşün kendisidir; "biz" yalnızca iyelik eki «-miz» olarak görünür.
  es: «Que», sahip olmayı zorunluluğa çevirir. «Regresar» Latin Amerika'da sevilir; İspanya'da daha çok "volver" denir.
  de: '"Geri" anlamını baştaki «um-» verir. Tek başına "kehren" genellikle süpürmek demektir.'
  fr: Fransızcada "yarım tur" yapılır; böylece geldiğiniz yöne bakarsınız. U dönüşünün adı da budur.
  it: '«Tornare» geri dönmektir. Türkçenin tersine köşeyi dönmek için başka bir fiil gerekir: "girare".'
  pt: «Voltar» tek başına hem geri gitmeyi hem geri gelmeyi anlatır. «Tem que» gündelik "lazım"dır.
  ja: Cümle "geri dönmezsek" diye yarım kalır. Devamı olan "olmaz"ı dinleyen tamamlar.
meet-at-entrance:
  from: e0db99
  labels: biz | buluşmak | -de | artikel | giriş
  keywords: buluşma yeri, kapı, kapıda, görüşelim, randevu
  glosses: us = biz | let = hadi | one = insan
  en: «Let's» içindeki «'s», "us" kısaltmasıdır. «Meet» ayrıca "birbirimizi" demeyi gerektirmez.
  tr: İspanyolca, Almanca ve Fransızcanın ayrı kelimeyle söylediği "birbirini", «bul-» köküne gelen «-uş-» ekidir. Öneriyi de «-alım» yapar.
  es: 'Düz bir cümle planı kesinleştirir: girişte görüşürüz. «Entrada» giriş bileti de demektir.'
  de: Fiili «wir» önüne almak burada "-alım" anlamını verir. «Am», "an dem" sözünün kısasıdır.
  fr: Sözleşen arkadaşlar, "buluşmak" fiilindeki gibi birbirini "bulur". "Se rencontrer" daha çok tanışmak ya da rastlaşmaktır.
  it: «Vediamo-» "görelim" demektir; «-ci» onu "görüşelim" yapar. Düz cümlede "ci vediamo" denir.
  pt: Brezilyalılar "-alım" için «vamos» (gidiyoruz) der. «Nos» olmasa «encontrar» bir şeyi bulmak olurdu.
  ja: «会おう» kelimesinin sonundaki uzun o, "-alım" demektir. «で» olayın geçtiği yeri gösterir.
cannot-park:
  from: f216b6
  labels: siz | -ebilmek | -me (olumsuzluk) | park etmek | burada
  keywords: park yasak, araba, otopark, yasak, araç bırakmak
  glosses: do = etmek | yourself = kendinizi | en/can't = -emez | ja/できません = yapamaz | ja/ここ = bura
  en: «Can't» burada beceriksizliği değil, yasağı anlatır.
  tr: Buradaki Avrupa dillerindeki ayrı yeterlik fiilinin işini Türkçede tek bir «-e-» görür. Onlar "burada" der; Türkçede «buraya» park edilir.
  es: «Estacionar» Latin Amerika'da kullanılır; İspanya'da "aparcar" denir. Levhalarda çoğu kez üstü çizili bir E görürsünüz.
  de: '«Dürfen» izinle ilgilidir. "Sie müssen nicht" sözüne dikkat: yasak bildirmez, "zorunda değilsiniz" demektir.'
  fr: Fransız sürücü "kendini" park eder; ikinci «vous» bundandır. «Garer», "garaj" ile akrabadır.
  it: Bir kelime ekleyip "non si può" derseniz kural herkes için olur. Levhada "divieto di sosta" yazar.
  pt: Tek başına «não pode», gündelik "yasak, olmaz" sözüdür. Levhalarda "proibido estacionar" yazar.
  ja: «は» bu noktayı ayırır ve başka yerlerin uygun olduğunu sezdirir. «駐車», "iğne" anlamındaki kelimeyle aynı okunur.
two-kilometers:
  from: b0f1b2
  labels: o | olmak | iki | kilometre | uzakta
  keywords: mesafe, uzaklık, km, ne kadar uzak, ileride
  en: Ölçüden sonra gelen «away», "uzakta" gibi onu mesafeye çevirir. Amerikalılar bunu yaklaşık bir mil ve çeyrek diye düşünür.
  tr: Özne de fiil de gerekmez; ölçü «uzakta» kelimesinin önüne gelir. İngilizce ve İspanyolcanın tersine birim tekil kalır.
  es: Sayıdan önceki küçük «a», "uzakta" işini görür ve atılamaz.
  de: «Kilometer» burada, Türkçedeki gibi eksiz kalır. «Entfernt», "fern" (uzak) kelimesinden türer ve ölçüyü izler.
  fr: 'Uzaklık «à» (-de) ile söylenir; kelimesi kelimesine "iki kilometrede". Süre de böyle söylenir: "c''est à dix minutes" (on dakikalık yolda).'
  it: «Chilometri» kelimesinde k sesi ch ile yazılır; ama kısaltması yine "km"dir.
  pt: Bu «a» artikel değildir; mesafeyi gösterir. Portekiz'de başka bir aksan işaretiyle "quilómetros" yazılır.
  ja: «-キロ» hem kilometrenin hem kilogramın kısasıdır. «先», o kadar ileride olduğunu söyler.
ask-someone:
  from: e64aec
  labels: biz | sormak | -e | biri
  keywords: yardım, yol sormak, kaybolduk, danışmak, soru
  glosses: us = biz | let = hadi
  en: Kişi «ask» fiilini edatsız izler. "Ask for someone", biriyle görüşmek istemek olurdu.
  tr: 'İngilizce ve Almancada kişi düz nesnedir; Türkçede soru ona yönelir: "biri" ve «-ne». Öneri de fiilin ekindedir.'
  es: '«-le», kişiyi «a alguien» gelmeden önce haber verir. Bir şey istemek için başka bir fiil kullanılır: "pedir".'
  de: «Lass uns» tek arkadaşa, "lasst uns" birkaç kişiye söylenir. «Jemanden» kelimesindeki «-en» düz nesneyi gösterir; "birine" değil, "birini" denir.
  fr: «Demandons», "soralım" demektir. "Biz" çekimi zamirsiz kullanılınca öneri olur.
  it: «Chiediamo» hem "soruyoruz" hem "soralım" demektir. Sorulan kişi, Türkçedeki "-e" gibi «a» alır.
  pt: Brezilya'da konuşurken «para», çoğu kez de kısaca "pra" kullanılır. Resmî yazıda ve Portekiz'de "a" denir.
  ja: «聞いて» hem "dinle" hem "sor" demektir. «誰-» (kim) kelimesine «-か» eklenince "biri" olur.
until-light:
  from: ae350e
  labels: devam etmek | -e kadar | artikel | trafik ışığı
  keywords: trafik lambası, kırmızı ışık, kavşak, ilerleyin, düz gidin
  glosses: you = siz | en/Continue = devam-edin | es/Siga = devam-edin | fr/Continuez = devam-edin | it/Continui = devam-edin | pt/Continue = devam-edin | de/Gehen = gidin | ja/進んで = ilerleyin
  en: Amerikalıların yol tarifinde «the light» trafik ışığı demektir. İngilizler bizim gibi çoğulla "the lights" der.
  tr: «Kadar», buradaki Avrupa dillerindeki edatların tersine isimden sonra gelir ve ondan «-a» ister. "Trafik" demeye gerek kalmaz.
  es: «Hasta», "-e kadar" gibi hem yer hem zaman için kullanılır. «Siga» hem "devam edin" hem "izleyin" demektir.
  de: «Weiter» birçok fiile "devam" anlamını katar. «Bis», artikelden önce ikinci bir edat ister; burada o, «zur» içindedir.
  fr: Trafik ışığı «feu», yani ateştir. Hangi renk yanarsa yansın çoğu kez "le feu rouge" (kırmızı ışık) denir.
  it: «Fino», "-e kadar" gibi "a" ister; o da artikelle kaynaşıp «al» olur. «Semaforo» kelimesinde ikinci heceyi vurgulayın.
  pt: «Semáforo» her yerde anlaşılır; ama Rio'da "sinal", São Paulo'da "farol" denir.
  ja: «まで», "-e kadar" gibi durulacak noktayı izler. Bu «信号» yeşil yanınca Japonlar ona "ao" (mavi) der.
take-you-there:
  from: 1ffd9e
  labels: ben | götürmek | sizi | oraya
  keywords: eşlik etmek, yol göstermek, bırakayım, rehberlik, arabayla
  glosses: ja/そこ = ora | es/allá = ora | pt/lá = ora
  en: «I'll», o anda verilen bir kararla teklif yapar. «Take» götürmek, "bring" ise getirmektir.
  tr: Teklifi ayrı bir kelime değil, «-eyim» eki yapar. Türkçe «götür-» ile "getir"i ayırır; Almanca burada ayırmaz.
  es: Gönüllü olduğunuz için «yo» söylenir. «Lo» erkeğe söylenen kibar "sizi"dir; kadına "la" denir.
  de: Almanca «bringe» fiilini götürmek için de kullanır. Küçük «hin», "oraya" demeye yeter.
  fr: «Vous» ile «y» fiilin önünde sıralanır. «Emmène» insanlar içindir; eşyalar için "emporter" kullanılır.
  it: «Io» sona konunca "sizi ben götürürüm" vurgusu doğar. «La», kadına da erkeğe de söylenen kibar "sizi"dir.
  pt: «Você» biçim değiştirmeden nesne olur. Teklif için şimdiki zamandaki «levo» yeter.
  ja: '"Rehberlik" kelimesini saran «ご-» ile «-します», alçak gönüllü bir fiil kurar. Bu biçim, konuşanın işi dinleyen için yaptığını gösterir.'
where-bus-stop:
  from: 6fa705
  labels: nerede | olmak | artikel | otobüs | durak
  keywords: toplu taşıma, dolmuş, minibüs, otogar, binmek
  glosses: en/is = -dir | es/está = -dir | de/ist = -dir | fr/est = -dir | it/è = -dir | ja/です = -dir
  en: «Bus», eksiz olarak «stop» kelimesinin önüne gelir ve türünü söyler. Çok hatlı büyük durağa "bus station" denir.
  tr: Buradaki Latin kökenli diller önce durağı söyleyip edat koyar. Türkçede «otobüs» başa gelir; bağı «-ı» eki kurar.
  es: Önce durak gelir; türünü «de» ekler. Otobüse Meksika'da "camión", Arjantin'de "colectivo" denir.
  de: Tek kelimede «Bus-», «-halte-» (durma) ve «-stelle» (yer) vardır. Son parça bütün kelimeyi dişil yapar.
  fr: «Arrêt», "durak" gibi, "arrêter" (durdurmak) fiilinden gelir. Otobüs «arrêt» denen yerde, metro "station"da durur.
  it: İtalyanca "otobüsün durağı" der; «dell'» içinde ikinci bir artikel vardır. «Fermata», "fermare" (durdurmak) fiilindendir.
  pt: Brezilya'nın büyük bölümünde durak «ponto», yani noktadır. Portekiz'de "paragem de autocarro"yu sorun.
  ja: «バス停», İngilizce "bus" ile "teiryūjo" (durak) kelimesinin ilk karakterini birleştirir.
turn-when-see:
  from: 13c229
  labels: dönmek | -ince | sen | görmek | artikel | banka
  keywords: köşe, sapmak, sapak, yol tarifi, araba
  glosses: you-see = görürsün | bend = sap | off = ön-ek | en/Turn = dön | es/Gira = dön | fr/Tourne = dön | it/Gira = dön | pt/Vira = dön | ja/曲がって = dön
  en: Görme henüz gerçekleşmemiştir; ama «when» ardından "will see" değil, geniş zamandaki «see» gelir.
  tr: Buradaki Avrupa dillerindeki bağlacın yerinde, kişi göstermeyen «-ünce» vardır. Yan cümle başa, emir sona gelir.
  es: Bankayı henüz görmediğiniz için «cuando», "ves" yerine dilek kipindeki «veas» biçimini alır.
  de: «Wenn», «siehst» fiilini yan cümlenin sonuna yollar. «Ab», yan cümle başlamadan emri kapatır.
  fr: Görme ileride olacağı için «quand», gelecek zamandaki «verras» biçimini alır. Konuşmada "quand tu vois" da duyulur.
  it: «Quando» ardından gelecek için şimdiki zamandaki «vedi» yeter; eki de "sen" der.
  pt: Gelecekten söz edilirken «quando», dilek kipinin gelecek zamanını ister. «Vir», "gelmek" fiiliyle aynı görünse de burada "ver" (görmek) fiilindendir.
  ja: '«-たら», "-ünce" gibi ilk cümleciği bitirir; ardından emir gelir. Özne bankadır: banka görününce.'
road-goes-north:
  from: 92e55a
  labels: girmek (yola) | artikel | yol | -en (ki o) | gitmek | kuzey
  keywords: güzergâh, otoyol, kuzey yönü, pusula, araba
  glosses: en/Take = al | es/Toma = al | de/Nimm = al | fr/Prends = al | it/Prendi = al | pt/Pega = al | ja/行って = git
  en: «That», «goes» fiilinin öznesidir; bu yüzden atılamaz. «North», "kuzeye" demek için edat istemez.
  tr: Buradaki Avrupa dillerindeki ilgi zamirinin işini «-en» eki görür. Bütün niteleme, o dillerdekinin tersine, isimden önce gelir.
  es: «Que», nitelemeyi eşyaya da insana da bağlar. Hiç biçim değiştirmez ve atılamaz.
  de: «Der» artikel gibi görünür ama burada "ki o" demektir. Eril «Weg» kelimesine uyar ve «führt» fiilini sona yollar.
  fr: «Qui», sonraki fiilin öznesiyse eşyalar için de kullanılır. Nesne olsaydı "que" denirdi.
  it: «Che», "-en" ekinin işini eşyalar için de insanlar için de görür. Hiç biçim değiştirmez ve atılamaz.
  pt: «Que» nitelemeyi yola bağlar ve atılamaz. «Pro», "para o" sözünün konuşmadaki biçimidir.
  ja: 'Sıra Türkçedeki gibidir ama "-en" gibi bir ek yoktur: «北へ向かう» (kuzeye yönelir), doğrudan ismin önüne gelir.'
