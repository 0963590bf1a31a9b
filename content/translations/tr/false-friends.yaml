embarrassed:
  from: ffda3a
  labels: ben | olmak | utanmış
  keywords: mahcup, utanç, rezil oldum, utanıyorum, ayıp
  en: «Embarrassed» "utanmış" demektir; İspanyolca "embarazada" (hamile) ile karıştırılır.
  tr: İngilizce burada sıfat, İspanyolca isim kullanır. Türkçede geçmiş zamanlı tek bir fiil yeter; cinsiyete göre de değişmez.
  es: Durum size «vergüenza» (utanç) verir. Kadınlar "estoy avergonzada" da diyebilir; ama "embarazada" hamile demektir.
  de: Durum "size utanç verici" gelir. «Peinlich», İngilizce "painful" (acı veren) sanılabilir ama utançla ilgilidir.
  fr: «Gênée» gündelik kelimedir. Erkekler "gêné" yazar; okunuş aynıdır.
  it: «Imbarazzata», İspanyolca "embarazada" (hamile) kelimesinin tersine gerçekten "utanmış" demektir. Erkekler "imbarazzato" der.
  pt: Cinsiyetiniz ne olursa olsun «com vergonha» (utançla) olursunuz. Brezilya'da "embaraçado" çoğu kez "birbirine dolanmış" demektir.
  ja: Tek sıfat hem "utandım" hem "utanç verici" demektir. Konuşan söylenmeden anlaşılır.
this-is-poison:
  from: 3a1d6c
  labels: -me (olumsuzluk) | dokunmak | ona | o | olmak | zehir
  keywords: zehirli, tehlike, uyarı, elleme, toksik
  glosses: on = ön-ek | en/Don't = -me | en/touch = dokun | es/toques = dokun | fr/touche = dokun | pt/toca = dokun | ja/触らないで = dokunma
  en: Emirde bile olumsuzluğu "do" taşır. «Poison» kelimesinin Almancası "Gift"tir; İngilizcede "gift" ise hediyedir.
  tr: Yalın «dokun-» emirdir; «-ma» onu yasağa çevirir. İngilizcenin söylediği "ona" ile "olmak" fiiline gerek yoktur.
  es: «Veneno» yalnızca hayvan zehri değil, her türlü zehirdir. «No» ardından "toca" emri «toques» olur.
  de: «Gift», İngilizce "gift" (hediye) sanılır ama "zehir" demektir. Hediyeye "Geschenk" denir.
  fr: «Poison» kelimesindeki s, z okunur. S ile söylerseniz "poisson", yani balık demiş olursunuz.
  it: Arkadaşa bir şeyi yasaklamak için «non» ile mastar kullanılır. Nesne «-lo» mastarın sonuna bitişir.
  pt: Fiil "em" (-de) edatını ister; o da "isso" ile kaynaşıp «nisso» olur. Özenli yazıda "não toque" denir.
  ja: «-ないで» eki "yapma" der; «よ» uyarıyı pekiştirir. Ne "ona" söylenir ne de "o".
water-is-hot:
  from: 512ce6
  labels: artikel | su | olmak | sıcak
  keywords: kaynar, soğuk, musluk, duş, sıcaklık, ılık
  en: «Hot» kelimesinin karşıtı "cold" (soğuk), İtalyanca "caldo" (sıcak) kelimesine tehlikeli ölçüde benzer.
  tr: Buradaki Avrupa dillerinde fiil vardır; Türkçede bunu cümle yapan kelime sırasıdır. Kelimeler yer değiştirse "sıcak su" tamlaması olurdu.
  es: «Agua» dişildir ama vurgulu a ile başladığı için «el» alır. İspanyolca "caldo" et suyudur.
  de: «Heiß» gerçekten kızgın su içindir. Musluktan akan sıcak suya genellikle "warmes Wasser" denir.
  fr: «Chaude» ılıktan kaynara her sıcaklığı kapsar. C yazan musluk sıcak, F yazan soğuktur.
  it: «Calda», İngilizce "cold" (soğuk) sanılır ama "sıcak" demektir. Soğuk su "acqua fredda"dır.
  pt: «Está» suyun şu anki durumunu söyler. "É quente", kaplıcadaki gibi hep sıcak olan suyu anlatırdı.
  ja: 'Isıtılmış suyun ayrı bir adı vardır: «お湯». Her zamanki "mizu", suyun soğuk olduğunu düşündürür.'
pull-door:
  from: a08947
  labels: çekmek | artikel | kapı
  keywords: itmek, çekiniz, itiniz, açmak, giriş, kapı kolu
  glosses: you = siz | at = -den | en/Pull = çekin | es/Jale = çekin | de/Ziehen = çekin | fr/Tirez = çekin | it/Tiri = çekin | pt/Puxe = çekin | ja/引いて = çekin
  en: «Pull» kelimesinin karşıtı "push" (itmek), Portekizce "puxe" (çekin) gibi duyulur.
  tr: Buradaki Avrupa dillerindeki artikelin işini «-yı» eki görür. Levhalarda daha resmî olan "çekiniz" kullanılır.
  es: Meksika ve Peru'da kapılarda «jale» yazar. İspanya'da "atmak" anlamına da gelen "tirar" kullanılır.
  de: Kapı «an» edatıyla, "kapıdan" çekilir. Levhada kısaca «ziehen», öbür yanda ise "drücken" (itiniz) yazar.
  fr: «Tirez», "çekin" demektir. Aynı fiil "ateş etmek" anlamına da gelir.
  it: «Tiri» kibar emirdir. Arkadaşa "tira" deyin; levhada "tirare" yazar.
  pt: «Puxe», "puşi" gibi okunur ve İngilizce "push" (itin) sanılır; oysa "çekin" demektir. İtilecek kapıda "empurre" yazar.
  ja: İngilizceden gelen «ドア» menteşeli kapıdır. Kolun üzerinde çoğu kez yalnızca «引» karakterini görürsünüz.
live-in-condo:
  from: 5d0990
  labels: ben | oturmak (yaşamak) | -de | bir | daire
  keywords: apartman, ev, konut, site, kat mülkiyeti
  en: '«Condo», "condominium" kelimesinin kısasıdır: kat mülkiyetli daire. İngilizler "flat" der.'
  tr: İngilizce "yaşamak" derken Türkçe "oturmak" der. İngilizce ve Almanca burada mülk daireye ayrı ad verir; «dairede» oturan ise kiracı da olabilir.
  es: «Departamento», Türkçe "departman" ya da İngilizce "department" sanılır; Latin Amerika'nın çoğunda dairedir. İspanya'da "piso" denir.
  de: «Eigentum-» (mülk) ile «-wohnung» (daire), araya giren bir s ile tek kelime olur.
  fr: «Appartement» bütün apartman değil, tek bir dairedir. Mülkiyet önemliyse "en copropriété" eklenir. Quebec'te "condo" denir.
  it: «Condominio» ortak binanın tamamı, yani apartmandır. Sizin bölümünüz "appartamento" olur.
  pt: «Num», "em" ile "um" kaynaşmasıdır. Brezilya'da "condomínio"da oturmak çoğu kez güvenlikli siteyi düşündürür.
  ja: «マンション», İngilizce "mansion" (malikâne) kelimesinden gelir ama sıradan bir daire ya da betonarme apartmandır.
chocolate-cake:
  from: b02c31
  labels: ben | satın almak | bir | çikolata | pasta
  keywords: tatlı, pastane, doğum günü, kek, yaş pasta
  glosses: en:bought = satın-aldı | ja:bought = satın-aldı
  en: «Chocolate» ismi, «cake» kelimesinin önüne gelerek onu niteler; "-lı" gibi bir ek gerekmez.
  tr: İngilizce ya da İtalyanca bilenler «pasta» kelimesini makarna sanabilir. Bizim pastamız İngilizcede "cake", İtalyancada "torta"dır.
  es: «Pastel», Türkçe ve İngilizcedeki "pastel" (soluk renk) sanılır; burada pastadır. Güney Amerika'nın çoğunda "torta", İspanya'da "tarta" denir.
  de: '"Schokolade", birleşik kelimelerde çoğu kez «Schoko-» diye kısalır. Kat kat kremalı yaş pastaya "Torte" denir.'
  fr: «Au» pastanın neli olduğunu bildirir. Fransızcada "cake" de vardır ama genellikle baton kektir; tuzlu da olabilir.
  it: «Torta» hem pastayı hem turtayı kapsar. Meksika'da isterseniz önünüze sandviç gelir.
  pt: Pastaya «bolo» denir. Brezilya'da "pastel", çoğu kez etli ya da peynirli, çiğ börek gibi kızarmış bir hamurdur.
  ja: Kelimenin iki yarısı da İngilizcedendir; gündelik dilde "chokorēto", «チョコ» diye kısalır.
bookstore-closed:
  from: d64704
  labels: artikel | kitapçı | olmak | kapalı
  keywords: kitabevi, kütüphane, kitap, sahaf, çalışma saatleri
  en: «Bookstore» kitap satar, "library" (kütüphane) ödünç verir. Fransızca "librairie" ise satan yerdir.
  tr: «-çı» eki sayesinde «kitapçı» hem satıcının hem dükkânın adıdır. İngilizce ikisini ayrı kelimelerle söyler.
  es: «Librería», İngilizce "library" (kütüphane) sanılır ama burada para ödersiniz. Ödünç kitap "biblioteca"dan alınır.
  de: «-handlung» burada dükkândır; tek başına "eylem" ya da "olay örgüsü" demektir. Kütüphaneye "Bücherei" denir.
  fr: «Librairie», İngilizce "library" (kütüphane) ile kolayca karıştırılır. Kütüphane "bibliothèque" olur.
  it: «Libreria», İngilizce "library" (kütüphane) sanılır ama kitapçı ya da kitaplıktır. Ödünç kitap "biblioteca"dan alınır.
  pt: «Livraria», İngilizce "library" (kütüphane) sanılır ama kitaplarını satar. Ödünç almak için "biblioteca"ya gidin.
  ja: «-屋», "-çı" gibi malın adına gelir ve dükkânı adlandırır. «閉まっています», "kapanıyor" değil, "kapanmış durumda" demektir.
party-success:
  from: 049e24
  labels: artikel | parti | idi | bir | başarı
  keywords: kutlama, eğlence, davet, harikaydı, iyi geçti
  en: «A» ile «success», iyi giden tek bir iştir. Ona benzeyen İspanyolca "suceso" ise "olay" demektir.
  tr: Buradaki Avrupa dilleri "parti bir başarıydı" der. Türkçede etkinlik iyi ya da kötü "geçer"; "başarı" da «-lı» ile onu niteler.
  es: «Éxito», İngilizce "exit" (çıkış) sanılır ama "başarı" demektir. Çıkışa "salida" denir.
  de: «Party» eğlence anlamındaki partidir. Siyasi parti ise "Partei"dir.
  fr: Eğlenceye «fête» denir. "Un parti" siyasi partidir; "une partie" ise bölüm ya da bir el oyundur.
  it: «Successo», "che è successo?" (ne oldu?) sorusundaki gibi "olmuş" da demektir. Burada isim olduğunu «un» gösterir.
  pt: «Sucesso», İspanyolca benzerinin tersine gerçekten "başarı" demektir. «Foi» hem "idi" hem "gitti" olabilir.
  ja: '«だった», "da" kelimesinin yalın geçmiş biçimidir. Büyük bir başarı için başa "dai" (büyük) ekleyin: "daiseikō".'
got-letter:
  from: 2b9ecc
  labels: ben | almak (gelen bir şeyi) | bir | mektup
  keywords: posta, zarf, postacı, mektup geldi, ulaşmak
  en: '«Got» isimden önce "aldım", sıfattan önce "oldum" demektir: "I got tired" (yoruldum).'
  tr: İngilizcede eline almak "take", satın almak "buy", geleni almak "receive" ile söylenebilir. Türkçede «al-» üçüne de yeter; hangisi olduğunu mektup gösterir.
  es: «Carta» mektup, menü ya da oyun kâğıdıdır. Tebrik kartına ve banka kartına "tarjeta" denir.
  de: «Bekommen», İngilizce "become" (olmak) sanılır ama "almak" demektir. «Brief» de İngilizce "brief" (kısa) değil, mektuptur.
  fr: «Reçu» kelimesindeki ç, Türkçenin tersine s okunur. Aynı kelime isim olarak "makbuz" demektir.
  it: Mektuba «lettera» denir. İspanyolcada mektup olan "carta", İtalyancada kâğıttır.
  pt: «Carta», oyun kâğıdı değilse kart değil, mektuptur. Alfabedeki harfe "letra" denir.
  ja: «手紙», "el" ve "kâğıt" ile yazılır. Aynı ikili Çincede tuvalet kâğıdı demektir.
relatives-coming:
  from: 4dcc19
  labels: benim | akrabalar | gelmek
  keywords: aile, hısım, ziyaret, misafir, anne baba
  en: «Relatives» teyzeleri, amcaları ve kuzenleri kapsar. İngilizcede "parents" ise anne babadır.
  tr: Buradaki Avrupa dillerinde ayrı yazılan "benim", çoğul «-lar-» ardından «-ım» olarak gelir. Özne çoğul olsa da fiil tekil kalabilir.
  es: «Parientes», İngilizce "parents" (anne baba) sanılır ama akrabalardır. Anne baba "padres" olur. Geliş haberi çoğu kez fiille başlar.
  de: «Verwandten», isim olarak kullanılan bir sıfattır; bu yüzden sıfat eklerini almayı sürdürür.
  fr: Fransızca "parents" akraba da olabilir; ama "mes parents" anne baba diye anlaşıldığı için «famille» denir.
  it: «Parenti», İngilizce "parents" (anne baba) sanılır ama akrabalardır. Anne babaya "genitori" denir.
  pt: «Parentes», İngilizce "parents" (anne baba) sanılır ama geniş ailedir. Anne baba, "baba" kelimesinin çoğulu olan "pais" ile söylenir.
  ja: «親戚» tek akraba da olabilir, yirmi akraba da. «んだ» haberi, söz gelişi neden meşgul olduğunuzun açıklaması olarak sunar.
tastes-weird:
  from: 4214c4
  labels: bu | süt | tadı olmak | tuhaf
  keywords: garip, acayip, ekşi, bozuk, bozulmuş, lezzet
  glosses: has = sahip | does = yapar | fr/goût = tat | it/sapore = tat | pt/gosto = tat | ja/味 = tat
  en: «Tastes» fiilinin öznesi süttür ve ardından sıfat gelir; bu yüzden «weird» zarf eki "-ly" almaz.
  tr: Buradaki Avrupa dillerinde özne süttür ve bir fiil vardır. Türkçede özne «tadı» olur; süt ona «-ün» ile bağlanır.
  es: «Sabe» hem "biliyor" hem "tadı ... geliyor" demektir. «Raro» çoğu kez "nadir" değil, "tuhaf" anlamındadır.
  de: «Komisch», Türkçe "komik" ya da İngilizce "comic" sanılır; ama gündelik dilde çoğunlukla "tuhaf" demektir.
  fr: Fransa'da yiyeceğin bir tadı "vardır"; "goûter" ise yiyenin yaptığı iştir. «Bizarre» gündelik "tuhaf"tır.
  it: «Latte», Türkçe ve İngilizcedeki "latte" (sütlü kahve) sanılır ama sade süttür. İtalya'da isterseniz kahvesiz gelir.
  pt: «Esquisito», İngilizce "exquisite" (enfes) sanılır ama "tuhaf" demektir. Yemeği övmek için "delicioso" deyin.
  ja: Japoncada tat da koku ve ses gibi "yapmak" fiiliyle söylenir. Konuşurken sütten sonraki "wa" yerine kısa bir durak verilir.
any-outlet:
  from: 78e215
  labels: var olmak | dolgu özne | bir | priz | burada
  keywords: fiş, şarj, elektrik, adaptör, şarj etmek
  glosses: has = sahip | ja/ここ = bura | it/C' = orada | fr/Y = orada | fr/il = dolgu-özne | de/es = dolgu-özne
  en: «There» burada bir yeri göstermez; bu yüzden «here» ile aynı cümlede durabilir. İngilizler «outlet» yerine "socket" der.
  tr: İngilizce bilenler «priz» kelimesini "prize" (ödül) sanabilir; oysa Fransızca "prise" (priz) kelimesinden gelir.
  es: «Enchufe» priz de olabilir, fiş de. İspanya'da "torpil" anlamına da gelir.
  de: Almanca "var mı" yerine, kelimesi kelimesine "o veriyor mu" diye sorar. «Steckdose» içindeki «-dose» doz değil, kutudur.
  fr: Bu, "il y a" (var) kalıbının soru biçimidir; t ünlüleri ayırır. «Prise» aslında "alış" demektir; bizdeki "priz" buradan gelir.
  it: «Presa», "prendere" (almak) fiilinden gelir. Fişe, "diken" anlamına da gelen "spina" denir.
  pt: Brezilyalılar "var" için öznesiz «tem» (sahiptir) kullanır. Portekiz'de "há" yeğlenir.
  ja: «コンセント», İngilizce "consent" (rıza) gibi duyulur ama prizdir. Rızaya "dōi" denir.
forgot-swimsuit:
  from: 5ec4de
  labels: ben | unutmak | benim | mayo
  keywords: bikini, deniz şortu, plaj, havuz, yüzmek
  en: Sahibi belli olsa da Türkçedeki gibi «my» (benim) söylenir. Erkek mayosuna «swimsuit» yerine "trunks" da denir.
  tr: İngilizce bilenler «mayomu» içindeki "mayo" kelimesini mayonez sanabilir; oysa kelime Fransızca "maillot"dan gelir.
  es: «Traje de baño» her yerde anlaşılır; İspanya'da "bañador" denir. İspanyolcada "mayo" mayıs ayıdır.
  de: «Badeanzug» tek parça kadın mayosudur. Erkek mayosuna "Badehose" denir; "Hose" pantolondur.
  fr: Bizdeki "mayo", «maillot» kelimesinden gelir; Fransızcada forma da demektir. Havuzdan uzaktaysanız "de bain" ekleyin.
  it: «Costume», Türkçe "kostüm" ya da İngilizce "costume" sanılır ama plajda mayodur. Sizin olduğu belli olduğundan artikel yeter.
  pt: «Maiô» tek parça mayodur ve vurgusu sondadır. İlk heceyi vurgularsanız "maio", yani mayıs olur.
  ja: «水着», "su" ile "giysi" demektir ve herkes için kullanılır. «忘れた», "unuttum" gibi bir yerde bırakmayı da anlatır.
no-change:
  from: ef78e6
  labels: ben | değil | sahip olmak | bozuk para
  keywords: bozukluk, madeni para, nakit, para üstü, ödemek
  glosses: I-have = sahibim | it/ho = sahibim | not = değil
  en: Bozuk para anlamındaki «change» çoğul olmaz. Olumsuz cümlede "some" yerine genellikle «any» gelir.
  tr: Bu para Almancada "küçük", Portekizcede "değiştirilmiş", Türkçede «bozuk» olur. "Sahip değilim" yerine de «yok» denir.
  es: «Cambio» döviz kuru da demektir. "Moneda" madeni para ya da para birimidir; genel olarak paraya "dinero" denir.
  de: «Kleingeld» cebinizdeki bozukluktur. Kasiyerin verdiği para üstüne "Wechselgeld" denir.
  fr: «Monnaie», İngilizce "money" (para) sanılır ama burada bozuk paradır. Genel olarak paraya "argent" (gümüş) denir.
  it: «Spiccioli», "bozukluklar" gibi çoğuldur. Para üstüne "resto" denir.
  pt: «Trocado» (değiştirilmiş), madeni paralar ve küçük banknotlardır. Para üstüne "troco" denir.
  ja: 'Türkçedeki gibi özne bozuk paradır ve "yoktur". Para üstünün ayrı bir adı vardır: "otsuri".'
folder-on-table:
  from: 57d60d
  labels: artikel (dosya) | dosya | olmak | üstünde | artikel (masa) | masa
  keywords: klasör, evrak, belge, çalışma masası, üzerinde
  en: «Folder» adını katlanmasından alır. "Carpet" ise, İspanyolca "carpeta" kelimesinin tersine, yere serilen halıdır.
  tr: 'Buradaki Avrupa dillerindeki edatın yerinde, Japoncadaki gibi bir isim vardır: «üstünde». «Dosya», Fransızca "dossier" kelimesinden gelir.'
  es: «Carpeta», İngilizce "carpet" (halı) sanılır ama dosyadır. Halıya "alfombra" denir.
  de: «Mappe», İngilizce "map" (harita) sanılır ama dosyadır. Harita "Karte"dir. Yassı şeyler masada "yatar", dik konmuş şişeler ise "durur".
  fr: Bizdeki "dosya", «dossier» kelimesinden gelir. Boş kâğıt dosyaya "chemise" (gömlek) denir.
  it: «Sul», "su" ile "il" kaynaşmasıdır. «Cartella» okul çantası da demektir; "cartello" ise levhadır.
  pt: «Pasta», Türkçedeki pasta ya da İngilizce "pasta" (makarna) sanılır; burada dosya ya da evrak çantasıdır. Makarna "massa" ya da "macarrão" olur.
  ja: İngilizce "file" kelimesinden gelen «ファイル» dosyanın kendisidir. «上», "masanın üstü" sözündeki gibi masayı izleyen bir isimdir.
cell-phone-ringing:
  from: 92463f
  labels: senin | cep telefonu | çalmak
  keywords: cep, arama, akıllı telefon, açmak, zil
  en: «Cell», şebekeyi oluşturan hücreleri anlatır. İngilizler "mobile" der; "handy" ise telefon değil, "kullanışlı" demektir.
  tr: Buradaki öteki diller "cep telefonu" der; Türkçede «telefonun» yeter. «Çalıyor» ise müzik ve hırsızlık için de kullanılır.
  es: İspanya'da «celular» yerine "móvil" denir. «Sonando» kelimesinin ilk n'si ñ olursa "soñando" (rüya görmekte) çıkar.
  de: «Handy», İngilizce "handy" (kullanışlı) gibi yazılır ve okunur ama cep telefonudur. "Kullanışlı" için "praktisch" deyin.
  fr: «Portable» burada isimdir. Dizüstü bilgisayar da olabilir; ama çaldığına göre telefondur.
  it: Telefon "sana" çalar; «ti», "senin" yerine geçer. Çaldırıp kapatmaya "squillo" denir.
  pt: «Tocando», "çalmak" gibi müzik için de kullanılır; dokunmak da demektir. Portekiz'de telefona "telemóvel" denir.
  ja: «携帯» (taşıma), "keitai denwa" sözünün kısasıdır. Bizim "cep" dememiz gibi, "telefon" kısmı atılmıştır.
grew-up-farm:
  from: 398081
  labels: ben | büyümek | -de | bir | çiftlik
  keywords: çocukluk, köy, kırsal, yetişmek, tarla
  glosses: ja:grew-up = büyüdü
  en: Bitkiler için "grow" yeter; çocuklar için «up» eklenir. Çiftlik arazi sayıldığından onun «on» (üzerinde) yaşanır.
  tr: '"Çiftlik", sabana koşulan bir çift öküzden ad alır. Buradaki Avrupa dillerindeki edatın yerinde, k''den sonra sertleşen «-te» vardır.'
  es: Türkçedeki gibi bitki de çocuk da aynı fiille büyür. «Granja», "grano" (tahıl) kelimesiyle akrabadır.
  de: '"Bauernhof" kelimesinin kısası olan «Hof», avlu ya da saray da demektir. Bu fiil durum değişikliği bildirdiği için geçmiş zamanı «bin» ile kurar.'
  fr: «Grandi», "büyümek" gibi "grand" (büyük) sıfatıyla akrabadır. «Ferme» "sıkı" da demektir; firma ise "firme" olur.
  it: «Fattoria», İngilizce "factory" (fabrika) sanılır ama çiftliktir. Fabrikaya "fabbrica" denir. Kadınlar "cresciuta" der.
  pt: Brezilya'da «fazenda» büyük çiftliktir; maliye anlamına da gelir. Portekiz'de çiftliğe "quinta" denir.
  ja: «で», büyümek gibi bir olayın geçtiği yeri gösterir. Bir yerde bulunmak ise "ni" ile söylenir; Türkçede ikisi de "-de"dir.
intend-to-return:
  from: d7792d
  labels: ben | niyetinde olmak | geri dönmek
  keywords: niyet, plan, tekrar gelmek, yeniden, dönüş
  glosses: to = -mek | have = sahip | I-have = sahibim | de/vor = önde
  en: «Intend» gerçek bir planı bildirir. Portekizce konuşanların kullanmaya yeltendiği "pretend" ise "-miş gibi yapmak"tır.
  tr: Türkçede plan, İspanyolcadaki gibi "düşünülür". Dönmek «-me-» ile isim, «-yi» ile nesne olur ve fiilin önüne geçer.
  es: Mastarın hemen önündeki «pienso», "düşünüyorum" gibi niyet bildirir. Araya "en" girerse bunu aklınızdan geçirdiğiniz anlaşılır.
  de: Planı "önünüzde" bulundurursunuz. Mastarı bağlayan «-zu-», "wiederkommen" fiilinin içine girer.
  fr: «Compte» (sayıyorum), mastardan önce niyet bildirir. Fransızca "prétendre" ise iddia etmektir.
  it: «Ho intenzione», "niyetim var" demektir. Burada "pretendo" demeyin; İtalyancada "talep ediyorum" anlamına gelir.
  pt: «Pretendo», İngilizce "pretend" (-miş gibi yapmak) sanılır ama "niyetindeyim" demektir. Numara yapmaya "fingir" denir.
  ja: «つもり», "dönmek niyetindeyim" sözündeki gibi plandan sonra gelen bir isimdir. «-くる», dönüşün buraya olduğunu ekler.
cheated-on-test:
  from: d0f3a9
  labels: o (erkek) | kopya çekmek | -de | artikel | sınav
  keywords: hile, okul, öğrenci, imtihan, yazılı
  glosses: en:cheated = hile-yaptı | pt:cheated = kopya-çekti
  en: Amerikalılar sınav için «on», İngilizler çoğu kez "in" der. «On» ardından bir kişi gelirse onu aldatmak demektir.
  tr: Birkaç dil genel "hile yapmak" fiilini kullanır; Türkçede kopya "çekilir". Kişinin erkek olduğu ise cümleden anlaşılmaz.
  es: Okulda «copió» tek başına "kopya çekti" demektir. Oyunda hile için "hizo trampa" (tuzak yaptı) denir.
  de: «Geschummelt» hafif bir sözdür; sınav ve masa oyunları içindir. Dolandırıcılık ya da aldatma için "betrogen" gerekir.
  fr: '«Triché» sınav ve oyunlar içindir. "Passer un examen" sözüne dikkat: sınavı geçmek değil, sınava girmek demektir.'
  it: «Copiato» hem yandakinin kâğıdını hem gizli notları kapsar. İskambilde hile yapmak "barare"dir.
  pt: Brezilya'da kopya çeken öğrenci "yapıştırır"; kopya kâğıdına da "cola" denir. Portekiz'de "copiou" kullanılır.
  ja: «カンニング-», İngilizce "cunning" (kurnaz) kelimesinden gelir ama kopya çekmek demektir. "Kurnaz" için "zurui" deyin.
building-old:
  from: 3fa7ad
  labels: bizim | bina | olmak | eski
  keywords: bina, daire, ev, yapı, tarihî
  glosses: 'tr/Apartmanımız = Apartmanımız : apartman + bizim'
  en: «Building» binanın tamamıdır; "apartment" ise bizdeki apartman değil, tek bir dairedir. «Old» hem "eski" hem "yaşlı" demektir.
  tr: «Apartmanımız» içindeki "apartman", İngilizce "apartment" (daire) ile karıştırılır. Türkçede binanın tamamı, İngilizcede ise tek bir konuttur.
  es: «Edificio» her türlü binadır. «Viejo» yıpranmışlığı sezdirir; "antiguo" ise övgü olabilir.
  de: «Haus» müstakil ev olmak zorunda değildir. Şehirliler oturdukları apartmana da böyle der.
  fr: «Immeuble» aslında "taşınmaz" demektir. Karşıtı "meuble" ise mobilyadır; bizdeki "möble" buradan gelir.
  it: «Palazzo» saray olabilir; ama apartmanın gündelik adı da budur.
  pt: «Antigo» antika olmak zorunda değildir. İsimden önce gelirse "önceki" anlamında "eski" demektir.
  ja: «うちの» (evin), gündelik "bizim"dir. «古い», "eski" gibi eşyalar içindir; birinin yaşı için söylemek kabalık olur.
waiting-for-bus:
  from: fac651
  labels: ben | beklemek | artikel | otobüs
  keywords: durak, ulaşım, dolmuş, gelmedi, bekleyiş
  en: Beklenen taşıt, «waiting» fiiline «for» ile bağlanır. "Attend" ise, Fransızca "attendre" (beklemek) fiilinin tersine, katılmaktır.
  tr: Artikelin işini «otobüsü» kelimesinin sonundaki «-ü» görür. O olmasa herhangi bir otobüs beklenirdi.
  es: «Esperando» hem beklemek hem ummaktır. İspanyolca "atender" ise müşteriyle ilgilenmektir.
  de: «Auf» kelimesini atmayın. O olmazsa «warte», otobüse bakım yaptığınızı söyler.
  fr: «Attends», İngilizce "attend" (katılmak) sanılır ama "bekliyorum" demektir. Katılmak "assister à" olur.
  it: «Aspettando», Türkçedeki gibi nesnesini edatsız alır. Dönüşlü "mi aspetto" ise beklenti bildirir.
  pt: «Ônibus», eski "omnibus" kelimesinin çoğunu korur. Portekiz'de "autocarro" denir.
  ja: «待ってる», "matte iru" sözünün arkadaş arasında i'si düşmüş biçimidir. «バス», İngilizce "bath" (banyo) yerine de geçer.
clothes-dry:
  from: 2c25e1
  labels: artikel | giysiler | olmak | kuru
  keywords: giysi, kıyafet, kurutma, yıkamak, askı, elbise
  en: «Clothes» her zaman çoğuldur. "Cloth" onun tekili değil, kumaş demektir.
  tr: Buradaki Avrupa dilleri durumu sıfatla söyler; Türkçe olup biteni bildirir. «Kuru-» burada fiil köküdür; aynı biçim sıfat olarak da kullanılır.
  es: «Ropa», İngilizce "rope" (ip) sanılır ama "giysiler" demektir ve tekildir. İpe "cuerda" denir.
  de: İpteki giysilere, "çamaşır" gibi tekil bir isim olan «Wäsche» denir; "waschen" (yıkamak) fiilinden gelir.
  fr: «Vêtements» gündelik giysilerdir. «Secs» ona uyarak, okunmayan bir çoğul s'si alır.
  it: Artık ıslak olmayan şey "asciutto"dur. Bizdeki "sek" ile akraba olan "secco" ise şarap ya da kuru yaprak içindir.
  pt: «Roupas», İngilizce "ropes" (ipler) sanılır ama giysilerdir. İpler "cordas" olur. Tekil "roupa" bütün çamaşırı da anlatabilir.
  ja: '"Kuru" burada fiildir: giysiler kurumuştur ve öyle durur. Boğazın kuruması da aynı okunan bir fiille söylenir.'
spring-soon:
  from: 1e97b2
  labels: artikel | bahar | gelmek | yakında
  keywords: ilkbahar, mevsim, hava, az kaldı, cemre
  en: Mevsim adları "the" olmadan da kullanılır. «Spring» yay, sıçrayış ve pınar anlamlarına da gelir.
  tr: '«Yakında» hem zaman hem yer bildirir; İngilizce bunları "soon" ve "nearby" diye ayırır. Türkçede güz de bir «bahar» sayılır: sonbahar.'
  es: «Pronto» burada acelesiz bir "yakında"dır. İngilizceye geçen aynı kelime ise "derhâl" demektir.
  de: «Bald», İngilizce "bald" (kel) sanılır ama "yakında" demektir. Saçsız birine "kahl" denir.
  fr: «Bientôt» bitişik yazılır. Ayrı yazılan "bien tôt", "pek erken" demektir.
  it: «Presto» müzisyenler için "hızlı"dır; gündelik dilde ise "yakında" ya da "erken" demektir.
  pt: «Logo», Türkçe ve İngilizcedeki "logo" sanılır ama burada amblem değildir. Brezilya'da "yakında", Portekiz'de çoğu kez "bugün daha sonra" demektir.
  ja: Japoncada ayrı bir gelecek zaman çekimi yoktur. Yalın «来る» fiilini yakın geleceğe taşıyan «もうすぐ» kelimesidir.
butter-in-fridge:
  from: 4714a4
  labels: artikel (tereyağı) | tereyağı | olmak | -de | artikel (buzdolabı) | buzdolabı
  keywords: dolap, mutfak, kahvaltı, yağ, margarin
  en: «Fridge», "refrigerator" kelimesinden kısaltılmıştır ve uzun biçimde olmayan bir d kazanmıştır.
  tr: Türkçe de Almanca gibi bu cihazı bir dolap sayar; ama Almanca "serin", Türkçe "buz" der. Edat, artikel ve fiil yerine «-nda» yeter.
  es: «Refri», Meksika'da "refrigerador" kelimesinin kısasıdır; İspanya'da "nevera" denir. İspanyolca "burro" eşektir.
  de: «Butter» İngilizcedeki gibi yazılır ve aynı anlamdadır. «Im», "in" ile "dem" kelimelerini iki harfe sığdırır.
  fr: Gündelik dilde buzdolabına «frigo» denir. "Réfrigérateur" daha resmîdir.
  it: «Burro», İspanyolca ve İngilizcedeki "burro" (eşek) sanılır ama tereyağıdır. İtalyancada eşek "asino"dur.
  pt: «Geladeira», "gelar" (soğutmak) fiilinden gelir. Portekiz'de "frigorífico" denir; bu, Brezilya'da et kombinasıdır.
  ja: «ある» eşyaların yerini bildirir; insan ve hayvan için "iru" kullanılır. «バター» çift t ile söylenirse beyzbol vurucusu olur.
brought-snack:
  from: ba0b2d
  labels: ben | getirmek | bir | atıştırmalık
  keywords: abur cubur, çerez, yiyecek, piknik, ara öğün
  glosses: en:brought = getirdi | pt:brought = getirdim
  en: '"Bring" fiilinden gelen «brought», "bought" (satın aldı) kelimesinden tek harfle ayrılır. «Snack» öğün aralarında yenir.'
  tr: '«-lık» eki bir şeyin ne için olduğunu söyler: «atıştırmalık». Buradaki Avrupa dilleri "bir" der; yalın isim ise miktarı açık bırakır.'
  es: «Bocadillo» Meksika'da küçük bir lokma, İspanya'da ekmek arası sandviçtir. «Traje» isim olarak "takım elbise" de demektir.
  de: «Mit-», "yanımda" anlamını katar; ortacın «-ge-» eki onun arkasına girer.
  fr: «En-cas», acıkma "ihtimaline karşı" saklanan yiyecektir. Fransa'da "un snack" çoğu kez büfedir.
  it: '"Un" artikeli, s ve bir ünsüzden önce «uno» olur. Çocukların ikindi kahvaltısına "merenda" denir.'
  pt: «Lanche», İngilizce "lunch" (öğle yemeği) kelimesinden gelir ama atıştırmalıktır. Öğle yemeğine "almoço" denir.
  ja: Getirmek, "alıp gelmek"tir. «おやつ» kelimesinden şaşmayın; "sunakku", konsomatrisli küçük bir bar olabilir.
want-autograph:
  from: 3e7bcf
  labels: ben | istemek | onun | imza
  keywords: ünlü, hayran, imzalı, imza almak, sanatçı
  glosses: him = o
  en: Ünlüler «autograph» verir; sözleşmeye "signature" atılır. İsim olarak "sign" ikisi de değildir.
  tr: 'Buradaki Avrupa dilleri ünlünün imzasına ayrı ad verir; Türkçede hepsi "imza"dır: «imzasını». «Onun» da cinsiyet göstermez.'
  es: «Su» kadın ya da erkek için "onun", ayrıca "onların" ve kibar "sizin" olabilir. Formdaki imza "signo" değil, "firma"dır.
  de: «Will», İngilizce "will" (-ecek) sanılır ama "istiyorum" demektir. İmzanın kimden istendiği genellikle «von» (-den) ile söylenir.
  fr: «Son» imzanın sahibine değil, imzaya uyar; bu yüzden "onun" gibi bir kadını da gösterebilir.
  it: «Autografo» hayranlar içindir. Sıradan imzaya "firma" denir; bu, bizdeki "firma" (şirket) ile karıştırılmamalıdır.
  pt: Brezilya'da "seu", çoğu kez "senin" diye anlaşılır; bu yüzden "onun" için isimden sonra «dele» kullanılır.
  ja: «サイン», İngilizce "sign" (tabela, işaret) kelimesinden gelir ama burada ünlü imzasıdır. Dükkân tabelası "kanban"dır.
friend-likable:
  from: 6bd3cb
  labels: senin | arkadaş | olmak | çok | sempatik
  keywords: cana yakın, sevimli, tatlı, hoş, sıcakkanlı
  en: «Likable», bizim "sempatik" dediğimiz kişidir. "Sympathetic" ise derdinizi anlayan, anlayışlı kişidir.
  tr: «Sempatik», İngilizce "sympathetic" (anlayışlı) ile karıştırılır. Türkçedeki anlamı, Almanca "sympathisch" ile aynıdır.
  es: «Simpática», İngilizce "sympathetic" (anlayışlı) sanılır; oysa bizdeki gibi "sempatik" demektir. Anlayışlı kişi "comprensiva"dır.
  de: «Sympathisch», İngilizce "sympathetic" (anlayışlı) sanılır; oysa "sempatik" demektir. «Deine Freundin», "sevgilin" de olabilir.
  fr: «Sympa», "sympathique" (sempatik) kelimesinin kısasıdır. Arkadaş kadındır ama "ta", ünlüden önce «ton» olur.
  it: '«Simpatica», İngilizce "sympathetic" (anlayışlı) sanılır; oysa "sempatik" demektir. Karşıtı da tanıdıktır: "antipatica".'
  pt: «Simpática», İngilizce "sympathetic" (anlayışlı) sanılır; oysa cana yakın demektir. Kadın için a ile biter; «muito» değişmez.
  ja: Sempatik kişi, «感じ» (bıraktığı izlenim) iyi olan kişidir. «ね» sizi onaylamaya çağırır.
long-day:
  from: 371b11
  labels: ne | bir | uzun | gün
  keywords: yorgun, yorucu, bitmek bilmedi, bitkin, yoğun
  en: «What» ile «a» soru sormaz, ünlem kurar. İngilizce "journey" eskiden bir günlük yoldu; bugün her türlü yolculuktur.
  tr: «Bir», sıfatla ismin arasına girer. İngilizce ve Almancada sıfattan önce gelir; İspanyolca, Fransızca, İtalyanca ve Portekizcede burada söylenmez.
  es: «Largo», İngilizce "large" (büyük) sanılır ama "uzun" demektir. Ünlem cümlesinde «tan», ismi sıfatına bağlar.
  de: «Was für ein», "ne ... bir" demenin kalıbıdır. İçindeki «für», "için" anlamını yitirmiştir.
  fr: «Journée», İngilizce "journey" (yolculuk) sanılır ama baştan sona bir gündür. Yolculuğa "voyage" denir.
  it: «Giornata» yaşadığınız hâliyle gündür; "giorno" ise takvimdeki gündür.
  pt: «Dia», a ile bitse de erildir; bu yüzden «longo» denir. Portekizce "largo", "geniş" demektir.
  ja: «一日» bütün bir gün için "ichinichi", ayın biri için "tsuitachi" okunur.
glass-empty:
  from: c746ed
  labels: benim | bardak | olmak | boş
  keywords: içecek, doldurmak, kadeh, tazelemek, bitti
  en: «Glass» hem cam hem bardak demektir. "Vase" ise bardak değil, vazodur.
  tr: İngilizce, Almanca ve Fransızcada bardakla cam aynı kelimedir; Türkçe ayırır. "Benim" anlamını, k'yi ğ yapan «-ım» verir.
  es: «Vaso», Türkçe "vazo" ya da İngilizce "vase" sanılır ama bardaktır. Çiçekler "florero"ya konur.
  de: «Glas» kavanoz da demektir. «Leer», İspanyolca "leer" (okumak) ile aynı yazılır ama "boş" anlamındadır.
  fr: «Verre», "vert" (yeşil) ile aynı okunur. İngilizce "glass" kelimesine benzeyen "glace" ise dondurma ya da aynadır.
  it: «Bicchiere», laboratuvardaki "beher" ile akrabadır. İspanyolcada bardak olan "vaso", İtalyancada vazodur.
  pt: «Copo» kupa ya da fincan değil, bardaktır. Brezilya'da "vaso" saksı, hatta klozet demektir.
  ja: 'Japonca aynı kelimeyi iki kez almıştır: İngilizceden gelen «グラス» bardak, Felemenkçeden gelen "garasu" camdır.'
skirt-short:
  from: f17940
  labels: bu | etek | olmak | fazla (aşırı) | kısa
  keywords: giysi, beden, boy, mini, olmadı, kıyafet
  en: «Too» sıfattan önce "gereğinden fazla" demektir. Cümle sonunda ise "de, da" anlamına gelir.
  tr: İngilizce "very" (çok) ile "too" (gereğinden fazla) kelimelerini ayırır; Türkçede «çok» ikisine de yeter. «Etek» dağ için de kullanılır.
  es: «Corta» eteğe uyar ama «demasiado» değişmez. Arjantin'de eteğe "pollera" denir.
  de: «Rock», İngilizce "rock" (kaya) ya da müzik türü sanılır ama burada etektir. Kayaya "Fels" ya da "Stein" denir.
  fr: «Courte» "kısa" demektir; kortla ilgisi yoktur. Bizdeki "jüpon", «jupe» ile akrabadır. Elbiseye "robe" denir.
  it: «Gonna» etektir; İngilizcedeki "gonna" ile ilgisi yoktur. Çift n'yi uzatın.
  pt: «Demais» sıfattan sonra gelir. «Saia» aynı zamanda "çık" emridir.
  ja: '"Fazla" anlamını, "kısa" sıfatının gövdesine eklenen «-すぎる» (aşmak) fiili verir.'
attended-class:
  from: 5ee631
  labels: ben | katılmak | -e | artikel | ders
  keywords: kurs, okul, derse girmek, yoklama, sınıf
  glosses: en:attended = katıldı | pt:attended = katıldım
  en: «Attended» burada edat almaz. "Attend to" bir işle ilgilenmek, "assist" ise yardım etmektir.
  tr: 'Türkçede de İspanyolca ve Fransızcadaki gibi "derse" katılırsınız: «-e». Aynı fiil, İngilizce "attend" fiilinin tersine, bir görüşü paylaşmayı da anlatır.'
  es: «Asistí», İngilizce "assist" (yardım etmek) ya da bizdeki "asist" sanılır; burada "katıldım" demektir. Yardım etmek "ayudar"dır.
  de: «Teilgenommen», "pay almış" demektir. "Klasse" ders değil, öğrencilerin oluşturduğu sınıftır.
  fr: «Assisté», İngilizce "assisted" (yardım etti) sanılır; ama «au» içindeki "à" ile "katıldı" demektir. "À" yoksa gerçekten yardımı anlatır.
  it: «Assistito», İngilizce "assisted" (yardım etti) sanılır; ama "a" ile hazır bulunmak demektir. "Attendere" ise beklemektir.
  pt: «Assisti», İngilizce "assist" (yardım etmek) sanılır; burada "katıldım", televizyon için "izledim" demektir. «À», edatla artikelin kaynaşmasıdır.
  ja: «出席», "çıkmak" ve "koltuk" ile yazılır. Alıntı kelime "kurasu" çoğunlukla öğrenci topluluğudur.
cries-because-sensitive:
  from: cfa080
  labels: o (ağlayan) | ağlamak | çünkü | o (hassas) | olmak | hassas
  keywords: duygusal, duyarlı, gözyaşı, alıngan, sulu göz
  glosses: her = onun
  en: «Because» ardındaki cümlecik kendi öznesini ister. «Sensitive» hassas, "sensible" ise aklı başında demektir.
  tr: İngilizce cümlenin tersine, sebep bildiren yan cümle başa gelir ve «için» ile biter. «Olduğu» onu isimleştirir; kişinin cinsiyeti de söylenmez.
  es: «Sensible», İngilizce "sensible" (aklı başında) sanılır ama "hassas" demektir. «Porque» (çünkü), "por qué" sorusunun tersine bitişiktir.
  de: «Sensibel», İngilizce "sensible" (aklı başında) sanılır ama "hassas" demektir. «Weil», «ist» fiilini yan cümlenin sonuna yollar.
  fr: «Sensible», İngilizce "sensible" (aklı başında) sanılır ama "hassas" demektir. "Parce que" (çünkü), «elle» önünde son e'sini atar.
  it: «Sensibile», İngilizce "sensible" (aklı başında) sanılır ama "hassas" demektir. «Perché» hem "çünkü" hem "neden"dir.
  pt: «Sensível», İngilizce "sensible" (aklı başında) sanılır ama "hassas" demektir. «Porque» ardından «ela» zamirini yinelemek gerekmez.
  ja: Sebep bildiren yan cümle, Türkçedeki gibi sonuçtan önce gelir ve «から» (için) ile kapanır. «彼女は» iki cümleciğin de konusudur.
if-boss-comes:
  from: 2b7111
  labels: söylemek | bana | -se | artikel | patron | gelmek
  keywords: müdür, şef, amir, haber ver, uyarmak
  glosses: comes = gelir | en/Tell = söyle | de/Sag = söyle | ja/教えて = söyle | fr/Préviens = bildir | pt/avisa = bildir | ja/来たら = gelirse
  en: «If» ardından geniş zamandaki «comes» burada geleceği anlatır. Patrona «boss» denir; Almanca ve Fransızcada "patron" demek olan "chef", İngilizcede aşçıbaşıdır.
  tr: İngilizce bilenler «patron» kelimesini "patron" (hami, müdavim) sanabilir. "Eğer" bağlacının yerinde «-se» vardır ve koşul başa gelir.
  es: Vurgu işareti olmayan «si» "eğer", "sí" ise "evet" demektir. Bu cümlecikte özne «el jefe» fiilden sonra gelebilir.
  de: «Chef», İngilizce "chef" (aşçıbaşı) sanılır ama patrondur. Aşçıya "Koch" denir. «Wenn» hem "-se" hem "-ince" demektir.
  fr: «Chef», İngilizce "chef" (aşçıbaşı) sanılır; oysa bizdeki "şef" gibi her türlü amirdir. Bu «si» ardından fiil şimdiki zamanda kalır.
  it: «Se» "eğer" demektir; İtalyanca "si" ise "kendini"dir. Gelmek fiiliyle özne «il capo» genellikle sona gelir.
  pt: «Se» ardından gelecekteki olay, dilek kipinin gelecek zamanıyla söylenir. «Chegar» mastar gibi görünse de bu biçimdir.
  ja: Koşul başa gelir ve hem "-se" hem "-ince" demek olan «-たら» ile biter. «教えて» hem "söyle" hem "öğret" demektir.
think-he-is-injured:
  from: ac8d85
  labels: ben | düşünmek | ki | o (erkek) | olmak | yaralı
  keywords: yaralanmış, kaza, sakatlanmış, sanırım, yara, galiba
  en: «That» iki cümleciği bağlar ve konuşurken çoğu kez atılır. «Injured» yaralı, Fransızca "injurié" ise hakarete uğramış demektir.
  tr: Buradaki Avrupa dilleri düşünceyi bir bağlaçla sona ekler. Türkçede düşünce başa gelir ve «-duğ-» ile isimleşip nesne olur.
  es: «Que» (ki) burada atılmaz. «Creo que» olağan «está» biçimini, "no creo que" ise dilek kipini ister.
  de: '«Dass», «ist» fiilini sona yollar. Onu atarsanız olağan sıra geri gelir: "ich glaube, er ist verletzt".'
  fr: «Blessé», İngilizce "blessed" (kutsanmış) sanılır ama "yaralı" demektir. Bağlaç "que" atılamaz; «il» önünde «qu'» olur.
  it: «Credo che» (sanıyorum ki) ardından fiil dilek kipine girer; "è", «sia» olur.
  pt: «Acho que», gündelik "sanırım"dır; «que» atılamaz. Ağır bir yara için "ferido" deyin.
  ja: Düşünce Türkçedeki gibi başa gelir; «と», "diye" gibi onu kapatır. Cümle «思います» (düşünüyorum) ile biter.
