/** 60 characters, with Yoruba tone marks. */
export const LONG_NAME =
  "Olúwadámilọ́lá Chukwuemeka Abdulrahman Ògúnbánjọ-Nwachukwu Jr";
