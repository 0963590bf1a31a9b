going-home:
  from: 5a9f5d
  labels: ben | gitmek | -e | ev
  keywords: eve dönüyorum, çıkıyorum, dönmek, ayrılmak, yoldayım
  glosses: going = gitmekte | return = dönmek
  en: «Home», "eve" anlamındayken edat almaz; oysa okula ve işe "to school", "to work" diye gidilir.
  tr: İspanyolca ve Almancadaki edatın işini «-e» görür. "Git-" kökü de ünlüden önce yumuşayıp «gid-» olur.
  es: «Me», yalın gitmeyi "çıkıp gitmek" yapar. Artikelsiz «casa» kendi evinizdir.
  de: «Nach Hause», "eve" demektir. Vardıktan sonra "zu Hause" (evde) olursunuz.
  fr: «Rentre», yaşadığınız yere dönmenin fiilidir; bu yüzden çoğu kez «je rentre» yeter.
  it: «A casa» hem "eve" hem "evde" demektir. Hangisi olduğunu fiil söyler.
  pt: «Para», bir yere kalmak üzere gitmeyi sezdirir. Konuşurken "pra" diye kısalır.
  ja: Japoncada kendi eviniz için genellikle "gitmek" değil, "dönmek" denir. «帰る», ait olduğunuz yere dönmektir.
turn-off-light:
  from: f46677
  labels: -ebilmek | sen | kapatmak (söndürmek) | artikel | ışık
  keywords: söndürmek, lamba, karanlık, elektrik, yatma vakti
  glosses: would = geniş-zaman | can-you = -ebilirsin | turn = çevirmek | off = kapalı
  en: «Turn off» ikiye ayrılabilir; "turn the light off" da aynı ölçüde doğrudur.
  tr: İspanyolca, Fransızca ve İtalyanca "söndürmek" der; Türkçede ışık, kapı gibi kapatılır da. Artikelin işini «ışığı» kelimesinin eki görür.
  es: «Apagar», "söndürmek" gibi mum ve ateş için, ayrıca elektrikli her şey için kullanılır.
  de: «Kannst» öteki fiili sona yollar; orada «aus-» (kapalı) ile «-machen» (yapmak) bitişik yazılır.
  fr: Arkadaş arasında soru, düz cümle sırasını korur. «Éteindre», "söndürmek" demektir.
  it: Tek bir «spegnere» ışık, telefon, motor ve alev için kullanılır. Karşıtı "accendere"dir.
  pt: «Apagar» ışık ve alev içindir; "silmek" de demektir. Televizyon ya da telefon için "desligar" deyin.
  ja: Odanın ışığı, Türkçede de dendiği gibi «電気», yani elektriktir. «もらえる», bu iyiliği alıp alamayacağınızı sorar.
take-off-shoes:
  from: 20da5f
  labels: lütfen | çıkarmak | sizin | artikel | ayakkabılar
  keywords: terlik, ayakkabı çıkarmak, misafir, giriş, antre
  glosses: your = sizin | you = siz | yourself = kendinizden | en/take = alın | en/off = üstten | de/ziehen = çekin | fr/Enlevez = çıkarın | it/tolga = çıkarın | pt/tire = çıkarın | ja/脱いで = çıkarın
  en: İngilizce de Türkçe gibi, belli olsa bile giysinin kimin olduğunu söyler; «your» atılamaz.
  tr: 'Tek kelime dört parça taşır: "ayakkabı", çoğul «-lar-», iyelik «-ınız-» ve belirtme eki. Almanca ve Portekizce burada sahibini söylemez.'
  es: Kimin ayağından çıktığını «-se» gösterir; bu yüzden ayakkabılar iyelik değil, «los» alır.
  de: '"Ausziehen" fiili ikiye ayrılıp nesnesini arasına alır. «Sie» kibar emrin parçasıdır; ayakkabıların kimin olduğu bellidir.'
  fr: Ayakkabılar çoğul olduğu için «vos» da çoğuldur. Tek misafire de birkaç misafire de aynı söylenir.
  it: 'Kibar emirde «si» fiilden önce gelir. Arkadaşa söylerken sona geçer: "togliti le scarpe".'
  pt: Başkasının ayakkabısını kastettiğinizi kimse düşünmeyeceği için «os» artikeli yeter.
  ja: «脱いで» yalnızca giyilen şeyler içindir. Japon evlerinde de bizdeki gibi ayakkabı kapının hemen içinde çıkarılır.
make-yourself-home:
  from: c66d39
  labels: hissetmek | gibi | -de | ev
  keywords: rahat edin, misafir, rahatınıza bakın, çekinmeyin, ev sahibi
  glosses: yourself = kendinizi | your = sizin | you = siz | as = gibi | do = yapın | en/Make = yapın | de/Fühlen = hissedin | ja/くつろいで = rahat-edin
  en: Hiçbir şeyin "yapılmadığı" bir kalıptır. Misafiri rahat etmeye ve her şey için izin istememeye çağırır.
  tr: '«Evinizde» üç parça taşır: ev, sizin, -de. İspanyolca, Almanca ve Fransızcanın eklediği "gibi", Türkçede isteğe bağlıdır.'
  es: «Siéntase», "hissedin" demektir. Tek ünlüyü değiştirip "siéntese" derseniz "oturun" demiş olursunuz.
  de: 'Türkçedeki gibi "kendinizi" hissedersiniz: «sich». «Zu» genellikle "-e" demektir; ama «zu Hause» içinde "-de"dir.'
  fr: Küçük «chez», "evinde" demektir; ayrıca "ev" kelimesine gerek kalmaz.
  it: Misafire evindeymiş gibi yapması söylenir. Bu kalıpta iyelik «casa» ardından gelir ve artikel almaz.
  pt: «-se» fiile kısa çizgiyle bağlanır. Ev sahipleri "fique à vontade" (rahatınıza bakın) de der.
  ja: Evden söz edilmez. Ev sahibi kısaca rahat etmenizi ister; «どうぞ» (buyurun) bunu davete çevirir.
dinner-ready:
  from: 510932
  labels: artikel | akşam yemeği | olmak | hazır
  keywords: akşam yemeği, sofra, sofraya, hadi yemeğe, pişti
  en: Gündelik öğünler genellikle artikel almaz. "The dinner" özel bir davet olurdu.
  tr: İngilizce ve İspanyolca öğünün adını söyler; Türkçede, Almancadaki gibi genel «yemek» yeter. Artikel de fiil de yoktur.
  es: «Lista», «está» ile "hazır" demektir. "Es" ile "zeki" olurdu.
  de: Türkçedeki gibi sofraya çağrı her saatte aynıdır. Akşam yemeğini belirtmek için "Abendessen" deyin.
  fr: «Dîner» Fransa'da akşam yemeğidir; Quebec ve Belçika'da ise çoğu kez öğle yemeği.
  it: «Pronta», «cena» kelimesine uyarak dişildir. İtalyanlar eril "pronto" ile telefonu da açar.
  pt: «Jantar», "yemek" gibi fiil de olur. Onu isim yapan «o» artikelidir.
  ja: «ご飯» pişmiş pirinç, dolayısıyla her öğündür. Geçmiş zamanlı «できた», "oldu" gibi pişirmenin yeni bittiğini söyler.
wash-dishes:
  from: 29db73
  labels: ben | yıkamak | artikel | bulaşıklar
  keywords: bulaşık yıkamak, tabak, ev işi, mutfak, lavabo
  glosses: do = yapmak | en/dishes = tabaklar | es/platos = tabaklar | it/piatti = tabaklar
  en: «I'll» o anda yapılan bir tekliftir. «Dishes» (tabaklar) tencereyi, bardağı ve çatalı da kapsar.
  tr: İngilizce, İspanyolca ve İtalyanca "tabaklar" der; «bulaşıkları» ise yıkanacak kapları anlatır. «Ben», vurgu için fiilin hemen önündedir.
  es: «Yo» zamirini söyleyerek gönüllü olursunuz. Böyle bir teklif şimdiki zamanla yapılır.
  de: Çamaşır ve el için "waschen", bulaşık için genellikle "spülen" denir. «Geschirr», bütün yığın için tekildir.
  fr: Fransızcada bulaşık "yapılır"; tekil «vaisselle» hepsini kapsar. «Vais» yakın geleceği kurar.
  it: «Io» fiilden sonra gelince "bunu ben yaparım" vurgusu doğar.
  pt: Tekil «louça», "bulaşık" gibi lavabodaki her şeydir. Portekiz'de çoğu kez "loiça" denir.
  ja: Önemli olan kimin yapacağı olduğu için «私が» söylenir. Bulaşıklar, Türkçedeki gibi konu olarak başa gelir.
lock-door:
  from: 00d58e
  labels: sen | kilitlemek | artikel | kapı
  keywords: anahtar, kilit, kilitli, kapatmak, güvenlik
  glosses: pt:locked = kilitledi
  en: «Did» hem soruyu hem geçmişi taşır; «lock» yalın kalır.
  tr: 'Birkaç dil "anahtarla kapatmak" der; Türkçe "kilit" ismini «-le-» ile fiil yapar: «kilitledin». «Mi» kişi ekinden sonra gelir.'
  es: Kilitlemek, anahtarla kapatmaktır. «Con llave» olmazsa yalnızca kapının kapalı olup olmadığını sorarsınız.
  de: Yalın "geschlossen", "kapalı" demektir. Anahtarı «ab-» ön eki çevirir.
  fr: Kilitlemenin gündelik karşılığı "fermer à clé"dir; kapı bunun ortasına girer.
  it: «Chiuso» tek başına "kapatmış" demektir. «A chiave», bunun anahtarla yapıldığını ekler.
  pt: «Trancou», "kilitledi" gibi tek fiildir. "Tranca" (kapı sürgüsü) ile akrabadır.
  ja: «鍵» hem anahtar hem kilittir; onu kapıya "takarsınız". Soruyu yükselen ses yapar.
take-shower:
  from: c37db1
  labels: ben | gerekmek | almak | bir | duş
  keywords: banyo yapmak, yıkanmak, duşa girmek, banyo, temizlenmek
  glosses: to = -mek | do = yapmak
  en: «Need» başka bir fiilden önce «to» alır. Amerikalılar da bizim gibi duşu "alır" («take»); İngilizler çoğu kez "have" der.
  tr: Buradaki Avrupa dillerinde özne "ben"dir; Türkçede kişi, «almam» kelimesindeki «-m» ekidir. «Duş», Fransızca "douche" kelimesinden gelir.
  es: Kendinize duş "verirsiniz". Latin Amerika'nın çoğunda "necesito bañarme" de, küvet olmadan, aynı anlama gelir.
  de: Tek bir «duschen» fiili "duş almak" demektir. «Muss» ardından "zu" olmadan gelir.
  fr: Fransızcada da Türkçedeki gibi duş "alınır". «Dois» hem "-meliyim" hem "lazım"dır; sonraki fiile doğrudan bağlanır.
  it: İtalyanlar duş "yapar". Birçok kişi "farmi una doccia" (kendime bir duş yapmak) der.
  pt: Brezilya'da «banho» genellikle küvet değil, duştur. Portekiz'de "duche" de denir.
  ja: «浴び-», su ya da güneş ışığı gibi bir şeyin üstünüze dökülmesidir. «-なきゃ» (-mezsem), samimi "lazım"dır.
take-out-trash:
  from: 887205
  labels: çıkarmak | artikel | çöp
  keywords: çöpü at, çöp kutusu, çöp poşeti, ev işi, dökmek
  glosses: es/Saca = çıkar | fr/Sors = çıkar | ja/出して = çıkar | en/Take = al | pt/Leva = al | de/Bring = götür | it/Porta = taşı
  en: Kaç torba olursa olsun «trash» çoğul olmaz. İngiltere'de "rubbish" denir.
  tr: Birkaç dil ayrıca "dışarı" der; Türkçede yön «çık-» kökündedir. «-ar» onu ettirgen yapar.
  es: Yön, "çıkar" gibi «saca» fiilinin içindedir. Bankadan para da aynı fiille çekilir.
  de: «Raus» sona kadar bekler. Almanca «bring» fiilini getirmek için de götürmek için de kullanır.
  fr: Fransızcada çöp kutusu çıkarılır. Kutu, adını onu Paris'te zorunlu kılan yönetici Eugène Poubelle'den alır.
  it: «Porta» burada "kapı" değil, "taşı" demektir. «Spazzatura», "süprüntü" gibi "spazzare" (süpürmek) fiilinden türer.
  pt: «Leva», Brezilyalıların çoğunun evde kullandığı emirdir. Yazıda "leve" olurdu.
  ja: Sözü «-て» ile bitirmek samimi bir ricadır. Mektup postalamak da aynı fiille söylenir.
moved-last-week:
  from: 6ba4a1
  labels: biz | taşınmak | artikel | geçen | hafta
  keywords: yeni ev, nakliye, daire, adres, ev değiştirmek
  glosses: en:moved = taşındı | pt:moved = taşıdık | es:past = geçen | pt:past = geçen | one = insan | are = -iz
  en: Tek başına «moved», taşınmak diye anlaşılır. "The last week", "son hafta" demek olurdu.
  tr: Fiil «taşı-» kökünden türer; birkaç dilin ayrı yazdığı "kendimizi" de içindedir. "Biz" anlamını sondaki «-k» eki taşır.
  es: «Nos mudamos» şimdiki zamanda da geçmişte de aynıdır. Hangisi olduğunu yalnızca «la semana pasada» belirler.
  de: Taşınmak geçmişi «sind» ile kurar. Aynı fiil "haben uns" ile "üstümüzü değiştirdik" demektir.
  fr: «On», konuşmadaki olağan "biz"dir. «Dernière», «semaine» önüne gelse "son hafta" demek olurdu.
  it: «Traslocato», koli ve mobilyayla taşınmaktır. Başka bir şehre yerleşmek için "ci siamo trasferiti" deyin.
  pt: Aksan işaretli «nós» "biz", aksansız «nos» "kendimizi" demektir. Tek başına «mudamos», "değiştik" de olabilir.
  ja: «先週», "önceki" ile "hafta"yı birleştirir ve ek almaz. Fiil yalnızca yeni bir adrese taşınmak içindir.
rent-high:
  from: 19ccdd
  labels: artikel | kira | olmak | çok | yüksek
  keywords: pahalı, daire, ev sahibi, aidat, zam, kiralık
  en: Kira gibi bir tutar «high» (yüksek) ya da "low" olur. Dairenin kendisi "expensive" (pahalı) ya da "cheap"tir.
  tr: Artikel de fiil de gerekmez. «Çok», İngilizce "very" kelimesinin tersine "aşırı" da demektir; söz kolayca şikâyet diye anlaşılır.
  es: «Alquiler» her yerde anlaşılır; ama Meksika'da "la renta", Şili ve Kolombiya'da "el arriendo" denir.
  de: Kira «Miete» olur. İngilizce "rent" kelimesine benzeyen "Rente" ise emekli maaşıdır.
  fr: Fiyat ve kira genellikle «élevé» (yükseltilmiş) olur. Duvar ve dağ için "haut" denir.
  it: Artikel ünlüden önce «l'» olur. «Alto», bir insan için "uzun boylu" demektir.
  pt: «Aluguel» Brezilya'da kullanılır. Portekiz'de ev kirası "a renda"dır.
  ja: «高い» hem "yüksek" hem "pahalı" demektir. «家賃», "ev" ve "ücret" karakterleriyle yazılır.
someone-knocking:
  from: 0bc61a
  labels: biri | çalmak (kapıyı) | kapı
  keywords: kapı çalıyor, zil, kapıya vurmak, misafir, kim o
  en: Kapıyı söylemeye gerek yoktur. «Knocking» kelimesindeki ilk k okunmaz.
  tr: Birkaç dilde bunun ayrı bir fiili vardır. «Çalıyor» müzik ve hırsızlık için de kullanıldığından Türkçe kapıyı da söyler.
  es: «Tocando» genellikle dokunmaktır; kapı çalmak olsun diye kapı söylenir. İspanya'da "llaman a la puerta" denir.
  de: «Da» sesi gösterir ve özneyi fiilin arkasına iter. Daha kısası "es klopft" (kapı çalıyor) olur.
  fr: «Frappe», vurmanın olağan fiilidir. «À la porte» onu "kapıya vurmak" yapar.
  it: «Bussando» zaten kapıyı düşündürür. «Sta» ile «-ando», "-yor" gibi şu an olduğunu gösterir.
  pt: Brezilyalılar yeni birini "var" anlamındaki «tem» ile haber verir. Portekiz'de "está alguém a bater à porta" denir.
  ja: «誰» "kim" demektir; «-か» onu "biri" yapar. Fiil, İngilizce "knock" ile "etmek" birleşimidir.
power-out:
  from: 1ddbbe
  labels: artikel | elektrik | kesilmek
  keywords: elektrik kesintisi, ışıklar gitti, sigorta attı, cereyan, karanlık
  glosses: did = etti
  en: «Power» (güç), elektriğin gündelik adıdır. Ateş ya da mum gibi "söner".
  tr: Kesintiden söz ederken "elektrik" Türkçede çoğul da olabilir. «-il-» fiili edilgen yapar; kimse suçlanmaz.
  es: Türkçede de dendiği gibi ışık "gitmiştir". «Luz», faturada bile evin bütün elektriğidir.
  de: «Strom» büyük nehir de demektir. «Ausgefallen», iptal edilen tren ve dersler için de söylenir.
  fr: 'Fransızca sonucu anlatır: cereyan kesik. Kesintiye "une coupure de courant" denir.'
  it: Ani haberde fiil başa, özne sona gelir. «Andata», «corrente» kelimesine uyarak dişildir.
  pt: Brezilya'da ışık, kahve ya da para gibi "biter". "Faltou luz" dendiğini de duyarsınız.
  ja: «停電», "durmak" ve "elektrik" karakterlerini birleştirir; «した» onu fiil yapar.
faucet-leaks:
  from: 1c58cd
  labels: artikel | musluk | damlamak
  keywords: su kaçırıyor, sızıntı, tesisatçı, lavabo, bozuk, damlıyor
  en: «Faucet» Amerikan kullanımıdır; İngilizler "tap" der. Musluk suyu iki ülkede de "tap water"dır.
  tr: Buradaki Avrupa dillerinde musluğun kendisi damlar. Türkçede damlayan sudur; «damla-» köküne gelen «-t-», musluğa bunu yaptırır.
  es: Latin Amerika'nın çoğunda musluk «llave», yani anahtardır. İspanya'da "grifo", Arjantin'de "canilla" denir.
  de: Musluk, kelimesi kelimesine "su horozu"dur. Düz şimdiki zamandaki «tropft», "damlıyor" da demektir.
  fr: «Goutte» isim olarak damla da demektir. Her türlü sızıntı için "le robinet fuit" deyin.
  it: «Gocciola», "goccia" (damla) kelimesinden türer. "Su kaçırıyor" anlamında "perde" dendiğini de duyarsınız.
  pt: Damla "pingo"dur; «pingando» bundan türer. Portekiz'de "está a pingar" denir.
  ja: Damlayan musluk değil, sudur. «蛇口», "yılan" ve "ağız" karakterleriyle yazılır.
tidy-room:
  from: 7593a0
  labels: toplamak | senin | oda
  keywords: düzenlemek, dağınık, temizlemek, ev işi, toparlamak
  glosses: es/Ordena = topla | fr/Range = topla | pt/Arruma = topla | ja/片付けなさい = topla | it/Metti = koy
  en: «Up» eklenince temizlik, su ve sabundan çok eşyaları yerine koymak olur.
  tr: Oda İspanyolcada "düzenlenir", İngilizcede "temizlenir"; Türkçede toplanır. "Senin" tek bir «-n-» harfidir.
  es: Vurgu işareti olmayan «tu», "senin" demektir. «Cuarto» "dördüncü" de demektir; İspanya'da "habitación" yeğlenir.
  de: Sondaki «auf» kelimesini unutmayın. O olmazsa odayı boşaltmasını söylemiş olursunuz.
  fr: Azarladığınız kız da olsa oğlan da olsa «ta» dişildir, çünkü «chambre» dişildir.
  it: «Camera» yatak odasıdır; fotoğraf çekmez. İyelik kelimesi «tua» önüne artikel ister.
  pt: '"Arrumar", "toplamak" gibi oda, yatak ve bavul için kullanılır. Brezilya''da "onarmak" anlamına da gelebilir.'
  ja: «-なさい», anne babaların ve öğretmenlerin emir biçimidir. Büyüklerinize asla söylemeyin.
under-sofa:
  from: 0ea8a5
  labels: artikel (kumanda) | kumanda | olmak | altında | artikel (kanepe) | kanepe
  keywords: koltuk, televizyon, uzaktan kumanda, kayıp, divan
  glosses: ja/下 = alt
  en: «Remote» (uzak), "remote control" sözünün kısasıdır. Sıfat isim olmuştur.
  tr: 'Buradaki Avrupa dillerindeki edatın yerinde "alt" ismi vardır: «altında». Japoncadaki gibi, ait olduğu şeyi izler.'
  es: «Debajo», "de" ister; o da "el" ile kaynaşıp «del» olur. İspanya'da kumanda "el mando"dur.
  de: Almanca bir şeyin yattığını mı, durduğunu mu söylemeyi sever. «Unterm», "unter dem" sözünün konuşmadaki biçimidir.
  fr: Bizdeki "kanepe", «canapé» kelimesinden gelir. Davetlerdeki küçük lokma da adını ondan alır.
  it: «Sotto», "su" ve "in" edatlarının tersine artikelle kaynaşmaz. «Tele-», "telefon"daki gibi "uzak" demektir.
  pt: Yeri değişen şeyler «está» alır. Portekiz'de kumanda "o comando"dur.
  ja: «リモコン», "remote control" sözünün kısasıdır. «下», "kanepenin altı" sözündeki gibi bir isimdir.
water-plants:
  from: 227949
  labels: kim | sulamak | artikel | bitkiler
  keywords: bitki, saksı, bahçe, su vermek, ev işi
  glosses: ja/水 = su
  en: «Water» (su) ismi hiç değişmeden fiil olur. Hangisi olduğunu «will» ardındaki yeri gösterir.
  tr: Buradaki öteki diller "bitkiler" der; Türkçede hiç açmasalar da çiçektirler. Fiil, "su" isminden ekle türer.
  es: «Regar» fiilinin "agua" (su) ile ilgisi yoktur. «Va a» gündelik gelecek zamandır.
  de: «Gießt» aslında "döker" demektir; şimdiki zaman geleceği de anlatır. «Wer», "kim" demektir.
  fr: «Arroser», su serpmektir; bizdeki "arazöz" ile akrabadır. "Islatmak" gibi, iyi haberi içkiyle kutlamak da olabilir.
  it: Vurgulu «-erà» eki, "-acak" gibi geleceği yardımcı fiilsiz kurar. «Chi», "ki" diye okunur.
  pt: «Vai» ile mastar, konuşmadaki gelecek zamandır. Tek kelimelik "regará" yazıda kalır.
  ja: Bitkilere "su verirsiniz". Özne olan soru kelimesi «誰», "wa" değil, «が» alır.
watching-tv:
  from: 163083
  labels: biz | izlemek | artikel | televizyon
  keywords: seyretmek, TV, dizi, film, program
  glosses: one = insan
  en: Artikelsiz «TV» programlardır. "The TV" cihazın kendisidir.
  tr: Birkaç dil burada artikel kullanır. «Televizyon» ise belirtme eki almaz; çünkü belli bir cihaz değil, uğraş kastedilir.
  es: Televizyon izlemek genellikle "görmek" fiiliyle söylenir. «Tele», "televisión" gibi dişil kalır.
  de: '"Fernsehen" (uzağı görmek) tek başına televizyon izlemektir ve ikiye ayrılır. «Gerade», şu an olduğunu ekler.'
  fr: Konuşmada «on», "nous" yerine geçer. "Biz" demektir ama tekil fiil alır.
  it: «Stiamo guardando», "izliyoruz" demektir. «TV», "tivù" diye okunur ve artikelini korur.
  pt: «A gente» (insanlar), Brezilya'da gündelik "biz"dir. Fiili tekildir.
  ja: «テレビ», "television" kelimesinin ilk yarısıdır. Samimi dilde "mite iru", «見てる» diye kısalır.
house-garden:
  from: 9eccc8
  labels: artikel | ev | sahip olmak | bir | bahçe
  keywords: bahçeli, avlu, çim, müstakil, arka bahçe
  glosses: has = sahip
  en: Amerikalılar için «garden» çiçek ya da sebze yetişen yerdir. Evin çevresindeki çimenlik "yard"dır.
  tr: Buradaki Avrupa dillerinde özne evdir ve bahçeye "sahiptir". Türkçede özne bahçedir; ev ona tamlamayla bağlanır.
  es: '«Tiene» ardından olağan bir özellik artikel istemez. Nitelerseniz "un" geri gelir: "un jardín grande".'
  de: «Garten» erildir; nesne olunca «einen» alır. Çiçek tarhlarını da çimenliği de kapsar.
  fr: Aksan işareti olmayan «a», "sahiptir" fiilidir. Aksanlı "à" ise "-e" ya da "-de" demektir.
  it: '«Giardino» çimenli ve çiçeklidir. Sebze bahçesinin, "bostan" gibi ayrı bir adı vardır: "orto".'
  pt: Baştaki «a» artikeldir; «um» ise "bir" demektir. Arka bahçe "quintal"dir.
  ja: Burada "sahip olmak" fiili kullanılmaz; "evde bahçe var" denir. «には» ekleri rastlantıyla «庭» gibi okunur.
neighbors-quiet:
  from: 360cb2
  labels: bizim | komşular | olmak | sessiz
  keywords: sakin, gürültü, yan daire, huzurlu, apartman
  en: Amerikan konuşmasında «our» ile «are» çoğu kez aynı duyulur. «Quiet», "quite" kelimesinin tersine iki hecelidir.
  tr: «Sessiz», "ses" ile «-siz» ekinden oluşur. İspanyolca "tranquilos" sıfatının tersine çoğulu yinelemez; fiil de istemez.
  es: «Son», her zaman nasıl olduklarını anlatır. "Quietos" ise kıpırdamadıklarını söylerdi.
  de: '«Sind» ardından sıfat çoğul eki almaz. İsimden önce alırdı: "ruhige Nachbarn".'
  fr: «Nos», «voisins» ve «calmes» çoğul s ile biter; burada üçü de okunmaz.
  it: «Vicini», "yakın" sıfatıdır da; komşularınız, yakındakilerdir.
  pt: '«Tranquilos», sorun çıkarmadıklarını söyler. Portekiz''de artikelle başlanırdı: "os nossos".'
  ja: «うち» (ev), bir hanenin "biz" deyişidir. «隣», "yan taraf"tır; «お-» ve «-さん» ile kibarlaşır.
use-kitchen:
  from: 5437ec
  labels: -ebilmek (izin) | ben | kullanmak | artikel | mutfak
  keywords: yemek yapmak, izin, ocak, hostel, misafir
  glosses: would = geniş-zaman
  en: «May», "can" kelimesinden biraz daha resmî bir izin sorusudur. Fiil olan «use», z sesiyle biter.
  tr: 'Sıra İngilizcedekinin neredeyse tersidir: mutfak başta, "ben" en sonda, «miyim» içinde. Artikelin işini belirtme eki görür.'
  es: «Puedo», "-ebilmek" gibi hem izni hem yeterliği kapsar. Birçok ülkede «cocina» ocak da demektir.
  de: «Darf» burada izin ister. «Küche» ile "Kuchen" (kek) kelimelerini karıştırmayın.
  fr: Devrik «je» önünde "peux", «puis» olur. «Cuisine», "mutfak" gibi hem oda hem yemek kültürüdür.
  it: Soru olduğunu ses tonu gösterir. «Cucina» ile "cugina" (kız kuzen) kelimelerini karıştırmayın.
  pt: Brezilyalılar izni genellikle "eu" demeden, yalın «posso» ile ister. «Cozinha» kelimesindeki nh, "banyo"daki ny gibidir.
  ja: İzin için "kullansam da olur mu?" diye sorarsınız. Alıntı kelime "kitchin" de yaygındır.
turn-down-music:
  from: 11acc7
  labels: kısmak | artikel | müzik
  keywords: ses, gürültü, yüksek ses, azaltmak, sessiz
  glosses: turn = çevir | fr/Baisse = kıs | ja/下げて = kıs | de/Mach = yap
  en: Çevrilecek düğme olmasa da «turn» denir. Aynı kalıp bir teklif için "geri çevirmek" demektir.
  tr: İspanyolca, Fransızca ve İtalyancada müziğin kendisi "alçaltılır". Türkçede, Japoncadaki gibi sesi söylenir; «kıs» ocak için de kullanılır.
  es: «Baja», "indir" gibi bilgisayarda da kullanılır. Meksika'da "bájale a la música" dendiğini duyarsınız.
  de: Almanca müziği "daha sessiz yapar"; aşağı yukarı düşüncesi yoktur. Karşıtı "lauter"dir.
  fr: «Baisse» fiyatları ve panjurları da indirir. Çift s'yi z değil, s okuyun.
  it: Fiil, "basso" (alçak) sıfatından türer. Tanımadığınız birine "abbassi" dersiniz.
  pt: «Música» tek bir şarkı da olabilir. Brezilyalılar çoğu kez "abaixa o som" (sesi kıs) der.
  ja: Türkçedeki gibi kısılan, sestir. «音» karakteri "müzik" kelimesinde "on", tek başına "oto" okunur.
nobody-home:
  from: 174fd3
  labels: hiç kimse | değil | olmak | -de | ev
  keywords: hiç kimse, boş, ev boş, dışarıdalar, kapı duvar
  glosses: has = sahip | ja/いない = yok | de/Es = dolgu-özne | fr/Il = dolgu
  en: «Nobody» zaten olumsuzdur; standart İngilizce "not" eklemez. Amerikalılar «home» önündeki "at" edatını genellikle atar.
  tr: İngilizce ve Almancada tek olumsuz kelime yeter. «Kimse» ise burada olumsuz anlamını «yok» ile kazanır.
  es: İki olumsuz birbirini götürmez; cümle "kimse yok" demektir. «Nadie» fiilden sonraysa önüne «no» gelmelidir.
  de: «Es», fiil ikinci sırada olabilsin diye ilk sırayı doldurur. Gerçek özne «niemand» olur.
  fr: «Personne», «n'» ile "hiç kimse" demektir ve "pas" yerine geçer. Artikelle "une personne" bir kişidir.
  it: Türkçedeki gibi hem «non» hem «nessuno» gerekir. «In casa», evin içini vurgular.
  pt: Brezilyalılar "var" için «tem» (sahiptir) kullanır. Portekiz'de "não está ninguém em casa" denir.
  ja: «誰も», "kimse" gibi olumsuz fiil ister. «いない» eşyalar için değil, insan ve hayvan için "yok"tur.
where-put:
  from: 75c0a3
  labels: nereye | -meli | ben | koymak | bunu
  keywords: yerleştirmek, bırakmak, yeri neresi, kaldırmak, toplamak
  glosses: at = -e | de/Wo = nerede | ja/どこ = nere
  en: «Should» burada zorunluluk bildirmez; "-ayım" gibi talimat ister. «Put» yanında bir yer ister.
  tr: İngilizce ve Almancadaki ayrı fiilin işini «-ayım» görür. Fransızca ve İtalyancada "nerede" ile "nereye" aynı kelimedir; Türkçe yönü ekle belirtir.
  es: Düz şimdiki zaman talimat ister. «Esto», adını söylemediğiniz bir şey için "bu"dur.
  de: «Wo» ile «hin-» birlikte "nereye" diye sorar. «-stellen» dik koymaktır; yassı bir şey için "hinlegen" denir.
  fr: «Est-ce que» soruyu belli eder ve sırayı değiştirmez. Daha da samimisi "je mets ça où"dur.
  it: '"-ayım" ekinin işini düz şimdiki zaman görür. Kutu gibi dişil bir şey için "questa" deyin.'
  pt: Kitaplarda "isto" "bu", «isso» "şu"dur; ama Brezilyalılar ikisine de «isso» der.
  ja: '"Nereye koysam iyi olur?" diye sorarsınız. Samimi konuşmada «これ» ardındaki ekin yerini bir durak alır.'
whose-socks:
  from: 8c6e4e
  labels: kim | -in | çoraplar | olmak | bunlar
  keywords: sahibi, ait, çamaşır, giysi, senin mi
  glosses: es/estos = bu | fr/ces = bu | it/questi = bu | pt/essas = bu
  en: «Whose», ismini de kendisiyle başa çeker. "Who is" kısaltması "who's" ile aynı okunur.
  tr: Birkaç dil "kimin" için iki kelime kullanır; Türkçede «-in» yeter ve soru sonda durur. «Bu» da çoğula uymaz.
  es: '"Kimin" iki kelimedir ve «de» başa gelmelidir. Güney Amerika''nın çoğunda çoraba "medias" denir.'
  de: «Das», «sind» ile bile tekil kalır. "Wem gehören die Socken" (çoraplar kime ait) de aynı ölçüde yaygındır.
  fr: Sahip «à» (-e) ile söylenir; kelimesi kelimesine "bu çoraplar kime?". Yanıt "à moi" (benim) olur.
  it: İtalyancada bu "kimin" için tek bir kelime yoktur. Özne çoraplar olduğu için fiil çoğuldur.
  pt: «De quem», "kimin" demektir; ardından fiil gelir. Brezilyalılar ellerindeki şeyler için bile «essas» der.
  ja: «靴下», "ayakkabı" ve "alt" karakterleriyle yazılır. Samimi soru, Türkçedeki gibi fiilsiz kurulur.
feed-cat:
  from: 379dc8
  labels: ben | çoktan | beslemek | -e | artikel | kedi
  keywords: beslemek, yem, evcil hayvan, doyurmak, yemek vermek
  glosses: en:fed = besledi | given = vermiş
  en: Amerikalılar «already» ile basit geçmişi rahatça kullanır. İngilizler "I've already fed" demeyi yeğler.
  tr: Buradaki öteki dillerde "çoktan" asıl fiilden önce gelir; «bile» ise sona kalır. Hayvanın yemeği de bebeğinki gibi «mama» olur.
  es: Beslemek, yiyecek bir şey vermektir. «Le», kediyi adı geçmeden haber verir.
  de: Fiil, "Futter" (yem) kelimesinden türer. Erkek olduğunu bilmiyorsanız kedi «die Katze» olur.
  fr: «Déjà», geçmiş zamanın iki parçası arasına girer. «Nourri», "nourrir" (beslemek) fiilinin ortacıdır.
  it: İtalyancada kediye yiyecek bir şey verilir. Tek fiil olan "nutrire" evde fazla resmî kaçardı.
  pt: Türkçedeki gibi kediye yemek verirsiniz. Konuşurken «para o» kaynaşıp "pro" olur.
  ja: Birçok kişi hayvanına, insan öğününün adı olan «ご飯» verir. Yemin düz adı "esa"dır.
go-to-bed:
  from: 255ae1
  labels: dolgu özne | olmak | vakit | -mek için | yatmak
  keywords: uyku vakti, yatak, gece, geç oldu, hadi yatağa
  glosses: en/It's = -dir | de/Es = dolgu-özne | fr/C' = dolgu-özne
  en: Uyumaya gidiyorsanız «bed» artikel almaz. "Go to the bed" ise yatağın yanına yürümektir.
  tr: İngilizce ve İspanyolca burada çekimli bir fiil kullanır. Türkçede bütün cümle, sondaki «-i» ile bağlanan iki isimdir.
  es: Bir işin vakti "tiempo" değil, «hora» olur. «Acostarse» yatmak, "dormirse" uykuya dalmaktır.
  de: Almanlar "uyumaya gider"; «zu» son fiilin hemen önüne sıkışır.
  fr: «Se coucher», kendini yatırmaktır. Güneş de batarken aynı şeyi yapar.
  it: «Ora» burada "saat"tir; başka yerde çoğu kez "şimdi" demektir. «A letto» artikel almaz.
  pt: Vakti gelen iş "saatinde"dir. Konuşurken «está», "tá" diye kısalır.
  ja: Fiil, ek almadan önünde durarak ismi niteler. «寝る» hem yatmak hem uyumaktır.
live-upstairs:
  from: e31669
  labels: onlar | oturmak (yaşamak) | -de | artikel | üst | kat
  keywords: yukarıda, üst komşu, apartman, daire, yaşıyorlar
  glosses: ja/上 = üst
  en: «Upstairs», üst katı oraya çıkan merdivenle adlandırır. Ne edat ne artikel ister.
  tr: İngilizce ve İspanyolca "yaşamak" der; Türkçede bir adreste oturulur. İsimlerin çoğul eki «-lar», burada "onlar" demektir.
  es: «Piso» binanın katı, İspanya'da daire de demektir. Kısaca "viven arriba" (yukarıda oturuyorlar) denir.
  de: '"Değnek" anlamına da gelen «Stock» "içinde" oturulur. Bu «sie», kibar "siz" gibi okunsa da "onlar" demektir.'
  fr: «Au-dessus» (üstte) ile "au-dessous" (altta) arasında tek ünlü fark vardır.
  it: «Piano» binanın katıdır; "yavaş" ve "alçak sesle" de demektir. Alt kat "di sotto"dur.
  pt: «Andar» hem binanın katı hem "yürümek" fiilidir. «No» olumsuzluk değil, edatla artikelin kaynaşmasıdır.
  ja: «上» isimdir; «の» onu «階» kelimesine bağlar. «彼らは» olmasa cümle büyük olasılıkla "üst katta oturuyorum" diye anlaşılırdı.
oven-on:
  from: 5da2b0
  labels: ben | bırakmak | artikel | fırın | açık
  keywords: ocak, unuttum, mutfak, kapatmak, yanık kaldı
  glosses: on = açık | en:left = bıraktı
  en: «On» burada edat değildir. "Açık" gibi bir sıfat işi görür ve fırının durumunu anlatır.
  tr: Çalışan cihaz İspanyolcada "yanık", Portekizcede "bağlı" olur; Türkçede kapı gibi «açık». Fiil de en sona gelir.
  es: Elektrikli fırın bile "yanık" olur. Birçok Latin Amerikalı bunun yerine "prendido" der.
  de: «An-» (açık) ile «-gelassen» (bırakmış) sonda tek kelime olur. Motor için aynı kelime "çalıştırmış" demektir.
  fr: «Four» fırındır; İngilizcedeki sayıyla ilgisi yoktur. «Allumé», mumdan bilgisayara her şey için söylenir.
  it: «Acceso» fırına uyar; ışık için "accesa" denirdi. Çift s ile "accesso", "erişim" demektir.
  pt: Açık cihaz "bağlı"dır. Telefon etmek de aynı fiille, "ligar" ile söylenir.
  ja: «-っぱなし», bir şeyin yapılıp dikkatsizce öyle bırakıldığını anlatır. «だった», bunu yeni hatırladığınızı gösterir.
painted-walls:
  from: 1f7324
  labels: ben | boyamak | artikel | duvarlar | -e | beyaz
  keywords: badana, boya, renk, tadilat, dekorasyon
  glosses: en:painted = boyadı | ja:painted = boyadı
  en: 'İsimden sonra gelen «white» sonucu bildirir: beyaza. "The white walls" ise önceki renkleri olurdu.'
  tr: İngilizce ve Almanca burada rengi edatsız söyler. Türkçede renk, bir varış yeri gibi «-a» alır.
  es: «De» ardından renk isimdir; bu yüzden «blanco», «paredes» kelimesine uymaz.
  de: Duvar için "streichen", resim için "malen" kullanılır. «Weiß», rastlantıyla "bilirim" de demektir.
  fr: Yeni rengi «en» bildirir. «Peint», "pain" (ekmek) ile aynı okunur.
  it: '«Pareti» odanın duvarlarıdır. Beyaza boyamak öyle olağandır ki "badanalamak" gibi kendi fiili vardır: "imbiancare".'
  pt: Renk «de» ile bağlanır. Evin duvarları «paredes», bahçe duvarı ise "muro" olur.
  ja: Zarf eki «-く» sonucu gösterir. Aynı fiil, "sürmek" gibi tereyağı ve krem için de kullanılır.
seen-glasses:
  from: 059204
  labels: sen | görmek | benim | gözlük
  keywords: kayıp, bulamıyorum, nerede, okuma gözlüğü, aramak
  en: «Have you seen» aslında şu an nerede olduğunu sorar. Tek bir gözlük için bile «glasses» çoğuldur.
  tr: 'İngilizce, Fransızca ve İtalyancada çoğul olan gözlük, Türkçede tekildir ve "göz" kökünden türer. Ünlü uyumu buradaki her eki ü ile kurar: «gözlüğümü».'
  es: Latin Amerika'nın çoğunda burada basit geçmiş kullanılır. İspanya'da "¿has visto mis gafas?" denir.
  de: «Brille», "gözlük" gibi tekildir. Çoğul "Brillen" birkaç gözlük olurdu.
  fr: «Lunettes», kelimesi kelimesine "küçük aylar"dır. Hızlı konuşmada «tu as», "t'as" olur.
  it: «Occhiali», "gözlük" gibi "occhio" (göz) kelimesinden türer. «Miei», "mio" kelimesinin düzensiz çoğuludur.
  pt: Türkçedeki gibi basit geçmiş «viu» yeter. «Óculos» çoğuldur; ama birçok Brezilyalı "meu óculos" der.
  ja: Japonca "görmedin mi?" diye sorar. Olumsuz soru daha yumuşaktır ve belli bir yanıt beklemez.
close-door-leaving:
  from: 531746
  labels: kapatmak | artikel | kapı | -ken | sen | çıkmak
  keywords: örtmek, kapıyı çek, giderken, dışarı, arkandan
  glosses: en/Close = kapat | es/Cierra = kapat | fr/Ferme = kapat | it/Chiudi = kapat | pt/Fecha = kapat | ja/閉めて = kapat | de/Mach = yap
  en: Çıkış henüz olmasa da «when» ardından fiil geniş zamanda kalır.
  tr: Buradaki Avrupa dillerindeki bağlacın yerinde «-ken» vardır ve yan cümle başa gelir. Kişi eki almaz; "sen" söylenmeden anlaşılır.
  es: '«Cuando» geleceği gösteriyorsa fiil dilek kipine girer: «salgas». Yalın "sales" alışkanlık anlatırdı.'
  de: Emri «zu» bitirir; «wenn» önüne virgül gelmelidir. Aynı kelime hem "-ince" hem "eğer" demektir.
  fr: «Quand», kendi öznesi olan bir cümlecik açar. Daha kısa "en partant" (çıkarken) da aynı ölçüde yaygındır.
  it: «Quando» burada düz şimdiki zaman alır. «Esci» kelimesinin eki zaten "sen" der.
  pt: '«Quando» ileriyi gösteriyorsa fiil özel bir gelecek biçimi alır. Bu biçim burada mastarla aynıdır: «sair».'
  ja: «とき», "zaman" anlamında bir isimdir; "çıktığın zaman" gibi fiili izler. Bütün yan cümle ricadan önce gelir.
bread-i-bought:
  from: d516ef
  labels: nerede | olmak | ekmek | -diği (ki onu) | ben | satın almak
  keywords: somun, alışveriş, mutfak, bulamıyorum, yiyecek
  glosses: en:bought = satın-aldı | pt:bought = satın-aldım | ja:bought = satın-aldı | en/is = -dir | es/está = -dir | de/ist = -dir | fr/est = -dir | it/è = -dir
  en: «I bought», nitelediği ismi izler. Ekmek, almanın nesnesi olduğu için bağlayıcı "that" atılabilir.
  tr: 'Buradaki Avrupa dillerinde ismi izleyen bütün yan cümle, Türkçede tek kelimedir: «aldığım». Bir sıfat gibi «ekmek» önünde durur.'
  es: «Que», almayı ekmeğe bağlar ve atılamaz. Kimin aldığını «compré» kelimesinin eki söyler.
  de: İkinci «das», "ki onu" demektir ve «Brot» kelimesinin cinsiyetine uyar. İki fiili de sona yollar; «habe» en sondadır.
  fr: «Que» atılamaz. Nesneyi bağlar; özne olsaydı "qui" denirdi.
  it: «Che», yan cümleyi ismine bağlar ve atılamaz. İnsan için de eşya için de aynıdır.
  pt: «Que», almayı ekmeğe bağlar ve atılamaz. «Cadê», Brezilya'da "onde está" (nerede) sözünün gündelik biçimidir.
  ja: «買った» (aldım), "aldığım" gibi ekmeğin önünde durarak onu niteler. Bunun için ayrı bir ek ya da kelime yoktur.
eat-if-hungry:
  from: bb2834
  labels: yemek | -se | sen | olmak | aç
  keywords: acıktıysan, atıştırmak, karnın açsa, buzdolabı, buyur
  glosses: have = sahip | you-have = sahipsin | en/Eat = ye | es/Come = ye | de/Iss = ye | fr/Mange = ye | it/Mangia = ye | pt/Come = ye | ja/食べて = ye | en/you're = -sin | ja/空いてたら = boşsa
  en: «If» bölümü başta da sonda da olabilir. Başa gelirse ardına virgül konur.
  tr: 'İngilizcedeki "if you are hungry" sözü tek kelimeye sığar: "aç", koşul «-sa-» ve kişi «-n». Koşul başta, emir sondadır.'
  es: Vurgu işareti olmayan «si», "eğer" demektir; ardından burada düz şimdiki zaman gelir. Açlık, sahip olunan bir şeydir.
  de: «Wenn» fiilini sona yollar. Cümlecik tek başına "du hast Hunger" olurdu.
  fr: «Si», cümleciğin sırasını değiştirmez. Açlığa sahip olunur; «faim» artikel almaz.
  it: '«Se» "eğer", "sì" ise "evet" demektir. Koşul başa da gelebilir: "se hai fame, mangia".'
  pt: «Se» ardından "está", olası durumların biçimi «estiver» olur. Aç olmak, "açlıkla" olmaktır.
  ja: «-たら», "-sa" gibi başta duran koşulu kapatır. Aç olmak, karnın boş olmasıdır.
